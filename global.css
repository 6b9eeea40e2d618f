@tailwind base;
@tailwind components;
@tailwind utilities;

/* The web's view capture measures baselines with this probe, which Tailwind's reset would make a block. */
body > div > span + img {
  display: inline-block;
}

/* See src/app/+html.tsx. */
html[data-waiting] #root {
  visibility: hidden;
}

body {
  background-color: rgb(var(--fill-strong));
}

/* Japanese lines break between phrases, as they do on a phone. */
html[lang='ja'] {
  word-break: auto-phrase;
}

/* Tailwind's reset overrides placeholderTextColor with a grey of 2.4:1 contrast. */
:is(input, textarea)::placeholder,
:is(input, textarea):placeholder-shown {
  color: rgb(var(--muted));
}
