<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Foja</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/fonts/400.css" />
    <link rel="stylesheet" href="/fonts/500.css" />
    <link rel="stylesheet" href="/fonts/700.css" />
    <link rel="stylesheet" href="/phone.css" />
    <script defer src="/settings.js"></script>
    <script defer src="/preview.js"></script>
  </head>
  <body>
    <div id="root">
      <p class="loading-message">
        Building Foja. The terminal shows the progress and any error.
      </p>
    </div>
  </body>
</html>
