<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
    <title>Paperwick preview</title>
  </head>
  <body>
    <iframe id="phone" title="Paperwick" src="./app.html"></iframe>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
