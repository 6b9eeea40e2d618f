// The `html` tag escapes every interpolated string, so file names and error messages stay text.
import { html, raw } from 'hono/html';
import type { PhotoResult, StyleResult } from './check-photo';
import { formatChange, formatLatency, listWarnings, summariseResults } from './summary';

type Markup = ReturnType<typeof html>;

const STYLESHEET = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { margin: 24px; overflow-wrap: anywhere; }
  h2 { margin: 32px 0 8px; font-size: 17px; }
  p, figure { margin: 0; }
  img { display: block; width: 100%; margin-bottom: 6px; border-radius: 8px; }
  .row { display: grid; grid-template-columns: repeat(auto-fill, minmax(280px, 1fr)); gap: 16px; }
  .problem { color: light-dark(#b3261e, #ffb4ab); font-weight: 600; }
`;

function renderImage(jpeg: Buffer, description: string): Markup {
  return html`<img alt="${description}" src="data:image/jpeg;base64,${jpeg.toString('base64')}" />`;
}

function renderProblem(message: string): Markup {
  return html`<p class="problem">${message}</p>`;
}

function renderStyleResult(result: StyleResult): Markup {
  const title = html`<strong>${result.styleName}</strong>`;
  if ('error' in result) return html`<div>${title}${renderProblem(result.error)}</div>`;
  return html`<figure>
    ${renderImage(result.thumbnail, `After: ${result.styleName}`)}
    <figcaption>
      ${title}
      <p>Latency: ${formatLatency(result.latencyMs)}</p>
      <p>Face change: ${formatChange(result.faceSsim)}</p>
      <p>Hair change: ${formatChange(result.hairSsim)}</p>
      ${listWarnings(result).map(renderProblem)}
    </figcaption>
  </figure>`;
}

function renderPhotoResult(photo: PhotoResult): Markup {
  const heading = html`<h2>${photo.fileName}</h2>`;
  if ('error' in photo) return html`${heading}${renderProblem(`Not sent: ${photo.error}.`)}`;
  return html`${heading}
    <div class="row">
      <figure>
        ${renderImage(photo.thumbnail, 'The original photo')}
        <figcaption><strong>Before</strong></figcaption>
      </figure>
      ${photo.styles.map(renderStyleResult)}
    </div>`;
}

/** A self-contained HTML contact sheet, with one row for each photo. */
export async function renderReport(modelLabel: string, photos: PhotoResult[]): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Forelock model check</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <h1>Forelock model check</h1>
        <p>Model: ${modelLabel}</p>
        ${summariseResults(photos).map((line) => html`<p>${line}</p>`)} ${photos.map(renderPhotoResult)}
      </body>
    </html>`;
  return page.toString();
}
