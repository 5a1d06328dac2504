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
    --text: #2b2420;
    --accent: #a0432a;
    background: #faf6ef;
    /* Pulling down would reload the page, also during a recording. */
    overscroll-behavior-y: none;
  }
  @media (prefers-color-scheme: dark) {
    html {
      --text: #f3ebe0;
      --accent: #ee9c7e;
      background: #1c1815;
    }
  }

  /* The splash screen, which shows until the app renders. */
  #root:empty {
    background: url('/icons/192.png') center calc(50% - 56px) / 96px no-repeat;
  }
  #root:empty::before {
    content: 'Family Storytelling';
    position: fixed;
    inset: calc(50% + 12px) 0 auto;
    font:
      26px/34px Georgia,
      serif;
    text-align: center;
    color: var(--text);
  }
  @media (prefers-reduced-motion: no-preference) {
    #root:empty::after {
      content: '';
      position: fixed;
      inset: calc(50% + 72px) calc(50% - 24px) auto;
      height: 4px;
      border-radius: 2px;
      background: var(--accent);
      opacity: 0;
      /* The delay hides it during a start from the cache. */
      animation: splash-progress 1s 1s ease-in-out infinite alternate;
    }
  }
  @keyframes splash-progress {
    from {
      opacity: 1;
      transform: translateX(-36px);
    }
    to {
      opacity: 1;
      transform: translateX(36px);
    }
  }
</style>
