<meta name="description" content="Collect one person's life, together, on a private timeline." />
<meta name="color-scheme" content="light dark" />
<meta name="theme-color" content="#FAF6EF" media="(prefers-color-scheme: light)" />
<meta name="theme-color" content="#1C1815" media="(prefers-color-scheme: dark)" />
<link rel="manifest" href="/manifest.webmanifest" />
<link rel="icon" href="/icons/favicon.png" />
<link rel="apple-touch-icon" href="/icons/apple-touch.png" />
<!-- Chromium ignores Referrer-Policy for a request that an inline style sheet makes. -->
<link rel="preload" as="image" href="/icons/192.png" />
<style>
  html {
    background: #faf6ef;
    /* Pulling down would reload the page, also during a recording. */
    overscroll-behavior-y: none;
  }
  #root:empty {
    background: url('/icons/192.png') center / 96px no-repeat;
  }
  @media (prefers-color-scheme: dark) {
    html {
      background: #1c1815;
    }
  }
</style>
