// Packs the face detector's weights from their npm package into the file that the app imports.
import { writeFileSync } from 'node:fs';
import { packInstalledModel } from './installed-model';

const DESTINATION = new URL('../../src/services/face-check/model.generated.json', import.meta.url);

writeFileSync(DESTINATION, JSON.stringify(packInstalledModel()));
