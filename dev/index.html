<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Bitbell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/styles/base.css" />
    <link rel="stylesheet" href="./preview/styles/frame.css" />
    <link rel="stylesheet" href="./preview/styles/systemUi.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="system-ui"></div>
    <template id="frame">
      <div class="phone">
        <iframe title="Bitbell" src="/"></iframe>
        <div class="status-bar" aria-hidden="true"></div>
        <div class="home-indicator" aria-hidden="true"></div>
      </div>
      <aside id="panel" class="panel" aria-label="Preview controls"></aside>
    </template>
    <script type="module" src="./preview/main.ts"></script>
  </body>
</html>
