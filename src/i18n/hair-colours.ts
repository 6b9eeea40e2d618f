import type { HairColour } from '@contract/hair-colours';
import { defineMessages } from './define';

export const HAIR_COLOUR_NAMES = defineMessages<Record<HairColour, string>>(
  {
    keep: 'Keep mine',
    black: 'Jet black',
    darkBrown: 'Dark brown',
    chestnut: 'Chestnut',
    ashBrown: 'Ash brown',
    auburn: 'Auburn',
    copper: 'Copper',
    honeyBlonde: 'Honey blonde',
    platinum: 'Platinum',
    silver: 'Silver',
    burgundy: 'Burgundy',
    pink: 'Rose pink',
    blue: 'Midnight blue',
  },
  {
    keep: '今の髪色',
    black: 'ブラック',
    darkBrown: 'ダークブラウン',
    chestnut: 'マロン',
    ashBrown: 'アッシュブラウン',
    auburn: 'レッドブラウン',
    copper: 'カッパー',
    honeyBlonde: 'ハニーブロンド',
    platinum: 'プラチナ',
    silver: 'シルバー',
    burgundy: 'ボルドー',
    pink: 'ローズピンク',
    blue: 'ネイビー',
  },
);
