<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="referrer" content="no-referrer" />
    <title>Pc Mouse Control: phone preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dee0ff;
        color-scheme: light dark;
      }
      iframe {
        box-sizing: border-box;
        width: min(409px, 100vw);
        height: min(900px, 100vh - 24px);
        border: 8px solid #1c2670;
        border-radius: 36px;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <script>
      document.querySelector('iframe').src = `/${location.search}`;
    </script>
  </body>
</html>
