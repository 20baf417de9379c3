<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Nibwire</title>
    <link rel="icon" href="../../assets/icon.svg" />
    <link rel="stylesheet" href="/src/styles.css" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body class="bg-background font-sans text-base text-primary antialiased">
    <div id="root"></div>
  </body>
</html>
