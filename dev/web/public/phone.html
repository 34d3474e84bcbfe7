<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Klubbslag</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #2b1a3d;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0e0914;
        border-radius: 36px;
        background: #f8f2fd;
      }
    </style>
  </head>
  <body>
    <iframe title="Klubbslag" src="/" allow="clipboard-write"></iframe>
  </body>
</html>
