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
      <div id="invitation" hidden>
        <span id="emoji" class="avatar" aria-hidden="true"></span>
        <h1><small>You're invited to</small> <bdi id="name"></bdi></h1>
        <p class="lede">
          Join to share this group's sound buttons. You need no account.
        </p>
        <p id="relay" class="notice" hidden>
          <span
            >This group uses the relay at <strong id="relay-host"></strong>.
            Nothing contacts it until you join.</span
          >
        </p>
        <div class="actions stacked">
          <a id="in-browser" class="button primary"
            >{{icon:Globe}} Join in the browser</a
          >
          <a id="in-app" class="button"
            >{{icon:Smartphone}} Open in the phone app</a
          >
        </div>
        <ul class="rows">
          <li>
            {{icon:Music}} The link holds no sounds. Once you have joined, ask
            your friend for the group file.
          </li>
          <li>
            {{icon:Lock}} Anyone with this link can join, so keep it among
            friends.
          </li>
        </ul>
      </div>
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
