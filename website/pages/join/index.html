<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="robots" content="noindex" />
    <script type="module" src="./join.js"></script>
    <title>Join a group · Group Soundboard</title>
    <meta
      name="description"
      content="You are invited to share a board of sound buttons."
    />
    {{part:head}}
  </head>
  <body>
    {{part:header}}
    <main class="wrap band message">
      <noscript><h1>Turn on JavaScript to read this invitation</h1></noscript>
      <div id="problem" hidden>
        <span class="avatar warning">{{icon:Unlink}}</span>
        <h1 id="problem-title"></h1>
        <p id="problem-detail" class="lede"></p>
        <div class="actions stacked">
          <a class="button primary" href="../app/">Open the app</a>
          <a class="button" href="../">What is Group Soundboard?</a>
        </div>
      </div>
    </main>
    {{part:footer}}
  </body>
</html>
