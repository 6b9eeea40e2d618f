import { defineMessages } from '../define';

export const DISCLAIMER = defineMessages(
  {
    lead: 'Results are reference images only. They may differ from reality and do not guarantee the final cut.',
    sections: [
      {
        heading: 'A picture made by AI',
        body: 'The AI draws a style from a single photo. It cannot feel your hair or see the back of your head, and it may change small details of your face, clothes or background.',
      },
      {
        heading: 'Your hair has its own ways',
        body: 'Length, thickness, curl, growth pattern and past treatments all decide what is possible. Colours also look different from one screen to the next.',
      },
      {
        heading: 'Talk it over first',
        body: 'An order card starts the conversation with your hairdresser. Its lengths are typical for the style, and its side and back views show a drawn model. Ask about a patch test before any colour or perm.',
      },
      {
        heading: 'Some styles are just for fun',
        body: 'Cat ears, hearts and other creative shapes are meant to be enjoyed as pictures. A salon may not be able to make them.',
      },
    ],
  },
  {
    lead: '結果は参考イメージです。実際とは異なる場合があり、仕上がりを保証するものではありません。',
    sections: [
      {
        heading: 'AIが作る画像です',
        body: 'AIは1枚の写真から髪型を描きます。髪質や後頭部の形まではわからず、顔や服、背景の細部が変わることもあります。',
      },
      {
        heading: '髪には個性があります',
        body: '長さ、毛量、くせ、生え方、これまでの施術によって、できることは変わります。色の見え方も画面ごとに異なります。',
      },
      {
        heading: 'まずは相談を',
        body: 'オーダーカードは、美容師さんとの相談のきっかけです。長さはそのスタイルの目安で、横と後ろの画像はイラストのモデルです。カラーやパーマの前には、パッチテストについてもご相談ください。',
      },
      {
        heading: 'お楽しみ用のスタイル',
        body: '猫耳やハートなどの創作ヘアは、画像として楽しむためのものです。美容室では再現できないことがあります。',
      },
    ],
  },
);
