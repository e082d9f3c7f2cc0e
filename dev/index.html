<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Afterroom</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./preview.css">
  </head>
  <body>
    <main id="phone"></main>
    <form id="simulator" aria-label="Simulator">
      <p>The microphone hears a simulated room. Drop a WAV or AIFF file on the window to open it with Afterroom.</p>
    </form>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
