<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Derkenar</title>
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body></body>
</html>
