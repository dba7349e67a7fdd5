<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Record, mix and remix short sounds for your group's buttons. Your audio stays in your browser."
    />
    <title>Sound editor · Group Soundboard</title>
    <link rel="icon" href="../../src/assets/icons/logo.svg" />
  </head>
  <body>
    <div id="editor"></div>
    <noscript>The sound editor needs JavaScript.</noscript>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
