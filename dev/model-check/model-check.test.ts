import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { startImageModel } from '../image-model/server';
import { checkPhoto } from './check-photo';
import { parseOptions } from './options';
import { renderReport } from './report';
import { createReference, MAX_HAIR_SSIM, measureSimilarity, MIN_FACE_SSIM } from './similarity';
import { listFailures, listWarnings } from './summary';

const SAMPLE_PATH = 'dev/samples/bob-woman.jpg';

function createDirectory(context, emptyFileNames = []) {
  const directory = mkdtempSync(join(tmpdir(), 'forelock-'));
  context.after(() => rmSync(directory, { recursive: true }));
  for (const name of emptyFileNames) writeFileSync(join(directory, name), '');
  return directory;
}

describe('parseOptions', () => {
  it('defaults to the drawn samples', () => {
    assert.ok(parseOptions([], tmpdir()).photoPaths.some((path) => path.endsWith(SAMPLE_PATH)));
  });

  it('lists the photos in a directory and skips other files', (context) => {
    const directory = createDirectory(context, ['b.PNG', 'a.jpg', '._a.jpg', 'notes.txt']);
    const fileNames = parseOptions(['.'], directory).photoPaths.map((path) => basename(path));
    assert.deepEqual(fileNames, ['a.jpg', 'b.PNG']);
  });

  const invalidArguments = [
    [['missing'], /missing is not a directory/],
    [[SAMPLE_PATH], /bob-woman.jpg is not a directory/],
    [['dev/model-check'], /contains no JPEG/],
    [['dev', 'docs'], /at most one directory/],
    [['--style', 'constructor'], /--style "constructor" is not an id/],
    [['--colour', 'green'], /--colour "green" is not one of: keep/],
    [['--out', SAMPLE_PATH], /must end in .html/],
  ];
  for (const [args, expected] of invalidArguments) {
    it(`rejects "${args.join(' ')}"`, () => assert.throws(() => parseOptions(args, '.'), expected));
  }
});

describe('measureSimilarity', async () => {
  const reference = await createReference(readFileSync(SAMPLE_PATH));

  /** Paints over the rows between two levels on the head, in cm. */
  function overwriteRows(topLevel, bottomLevel) {
    const { centreY, pixelsPerCm } = reference.fit.camera;
    const top = Math.round(centreY - topLevel * pixelsPerCm);
    const height = Math.round((topLevel - bottomLevel) * pixelsPerCm);
    const input = { create: { width: 768, height, channels: 3, background: 'green' } };
    return sharp(SAMPLE_PATH)
      .composite([{ input, left: 0, top }])
      .jpeg({ quality: 100 })
      .toBuffer();
  }

  it('attributes a change above the brows to the hair alone', async () => {
    const { faceSsim, hairSsim } = await measureSimilarity(reference, await overwriteRows(10, 1));
    assert.ok(faceSsim > 0.99 && hairSsim < MAX_HAIR_SSIM, `face ${faceSsim}, hair ${hairSsim}`);
  });

  it('attributes a change of the mouth to the face alone', async () => {
    const { faceSsim, hairSsim } = await measureSimilarity(reference, await overwriteRows(-7, -11));
    assert.ok(faceSsim < MIN_FACE_SSIM && hairSsim > 0.99, `face ${faceSsim}, hair ${hairSsim}`);
  });

  it('aligns a result of another size and aspect ratio', async () => {
    const padded = await sharp(SAMPLE_PATH)
      .resize(1536, 1536, { fit: 'contain' })
      .jpeg({ quality: 100 })
      .toBuffer();
    assert.ok((await measureSimilarity(reference, padded)).faceSsim > MIN_FACE_SSIM);
  });
});

describe('the report', () => {
  it('escapes the model name, file names and error messages', async () => {
    const markup = '"><script>alert(1)</script>';
    const report = await renderReport(markup, [
      { fileName: markup, error: markup },
      { fileName: 'a.jpg', thumbnail: Buffer.alloc(0), styles: [{ styleName: 'Afro', error: markup }] },
    ]);
    assert.doesNotMatch(report, /<script/);
    assert.equal(report.match(/&quot;&gt;&lt;script&gt;/g).length, 4);
  });

  it('warns when the model returns its input', () => {
    assert.match(listWarnings({ faceSsim: 1, hairSsim: 1 }).join(), /^The hair hardly changed/);
  });
});

describe('with a configured model', async () => {
  const server = await startImageModel({ port: 0, key: 'operator-key' });
  after(server.close);

  function runModelCheck(args) {
    const env = { ...process.env, IMAGE_MODEL_URL: server.url, IMAGE_MODEL_KEY: server.key };
    return new Promise((resolve) => {
      execFile(
        process.execPath,
        ['--import', 'tsx', 'dev/model-check/main.ts', ...args],
        { env },
        (error, _, stderr) => resolve({ exitCode: error?.code ?? 0, stderr }),
      );
    });
  }

  it('records a model error and continues with the next style', async () => {
    await server.setBehaviour('fail');
    const model = { endpoint: `${server.url}/v1/images/edits`, key: server.key, timeoutMs: 60_000 };
    const options = parseOptions(['--style', 'afro', '--style', 'mullet'], '.');
    assert.deepEqual(listFailures(await checkPhoto(model, SAMPLE_PATH, options)), [
      'bob-woman.jpg (Afro): The image model answered 500.',
      'bob-woman.jpg (Mullet): The image model answered 500.',
    ]);
  });

  it('writes the measurements of a valid photo and exits with 1 for a corrupt one', async (context) => {
    await server.setBehaviour('square');
    const directory = createDirectory(context, ['corrupt.jpg']);
    copyFileSync(SAMPLE_PATH, join(directory, 'valid.jpg'));
    const reportPath = join(directory, 'reports/check.html');

    const { exitCode, stderr } = await runModelCheck(['--style', 'afro', '--out', reportPath, directory]);

    assert.equal(exitCode, 1);
    assert.match(stderr, /corrupt.jpg: can’t read this photo/);
    assert.match(
      readFileSync(reportPath, 'utf8'),
      /valid.jpg.+Latency: \d.+Hair change: \d.+The face changed/s,
    );
  });
});
