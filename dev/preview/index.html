<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twinporch preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/desk.css" />
  </head>
  <body>
    <iframe title="Phone" src="/phone.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
