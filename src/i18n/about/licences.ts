import { defineMessages } from '../define';

export const LICENCES = defineMessages(
  {
    lead: 'Forelock is made with the work of many people. Thank you to them all.',
    works: 'Type, icons and models',
    libraries: 'Libraries',
  },
  {
    lead: 'Forelockは、多くの方々の成果に支えられています。心より感謝します。',
    works: '書体・アイコン・モデル',
    libraries: 'ライブラリ',
  },
);
