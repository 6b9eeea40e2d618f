export const WELCOME_PICTURES: Record<'before' | 'after', number> = {
  before: require('@assets/welcome/before.webp'),
  after: require('@assets/welcome/after.webp'),
};

export const BRAND_MARK: number = require('@assets/brand/mark.png');
