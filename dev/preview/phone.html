<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twinporch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
  </head>
  <body>
    <main id="phone" style="position: fixed; inset: 0; display: flex; overflow: clip"></main>
    <script type="module" src="/phone.tsx"></script>
  </body>
</html>
