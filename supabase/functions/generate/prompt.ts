import catalogue from '../_shared/catalogue.json' with { type: 'json' };
import { HAIR_COLOURS, type HairColour } from '../_shared/contract/hair-colours.ts';

export interface PromptStyle {
  name: string;
  promptHints: string;
  length: string;
  features: { bangs: string; flow: string; texture: string };
}

const STYLES = new Map<string, PromptStyle>(Object.entries(catalogue));

export function findStyle(id: string): PromptStyle | undefined {
  return STYLES.get(id);
}

/** Made of the server's catalogue and an enumerated colour alone, so no caller's text reaches the model. */
export function buildPrompt(
  { name, promptHints, length, features }: PromptStyle,
  colour: HairColour,
): string {
  const dye = HAIR_COLOURS.find(({ id }) => id === colour);
  const lengthInWords = length.replace(/[A-Z]/g, ' $&').toLowerCase();

  return [
    `Change only the person's hair, to the hairstyle "${name}".`,
    promptHints,
    `Length: ${lengthInWords}. Bangs: ${features.bangs}. Flow: ${features.flow}. Texture: ${features.texture}.`,
    dye ? `Colour the hair ${dye.prompt}.` : 'Keep their own hair colour.',
    'Remove the old hair wherever the new style does not cover it, and fill in what it hid.',
    'The new hair grows from their own hairline, fits their head and takes the light of the photo.',
    'Keep everything else exactly as it is: identity, face, skin, age, expression, eyebrows, facial hair,',
    'glasses, jewellery, clothes, pose, framing and background.',
  ].join(' ');
}
