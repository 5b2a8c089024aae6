<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Holub</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
