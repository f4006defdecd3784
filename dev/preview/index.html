<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Citelamp</title>
    <link rel="icon" type="image/svg+xml" href="/icon.svg" />
    <script>
      // Picks the theme before the first paint. NativeWind then takes the class over.
      {
        const appearance = localStorage.getItem('citelamp.launchAppearance');
        const isDark =
          appearance === 'dark' ||
          (appearance !== 'light' &&
            matchMedia('(prefers-color-scheme: dark)').matches);
        document.documentElement.classList.toggle('dark', isDark);
      }
    </script>
    <style>
      /* Brings the palette's variables inline, so that no file is waited for. */
      @tailwind base;

      :root {
        color-scheme: light;
        background: var(--ground);
      }

      :root.dark {
        color-scheme: dark;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
