<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Goodspoke preview</title>
    <link rel="icon" type="image/svg+xml" href="/assets/logo.svg" vite-ignore />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
