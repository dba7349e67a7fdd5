<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <script type="module" src="./packs.js"></script>
    <title>Sound packs · Group Soundboard</title>
    <meta
      name="description"
      content="Ready-made boards for jokers, couples, families and group chats. Listen, download or remix."
    />
    {{part:head}}
  </head>
  <body>
    {{part:header}}
    <main class="wrap band">
      <h1>Sound packs</h1>
      <p class="lede">
        Tap a sound to hear it. A pack becomes a private group of your own, or
        adds to one that you have. For the phone app, download the pack and open
        the file.
      </p>
      <nav id="contents" class="chips" aria-label="Packs"></nav>
      <p id="loading" class="muted" role="status">Loading the packs…</p>
      <noscript
        ><p class="notice">
          Turn on JavaScript to see and hear the packs.
        </p></noscript
      >
      <p id="failed" class="notice" role="alert" hidden>
        The packs could not be loaded. Check your connection.
        <button id="retry" class="button" type="button">Try again</button>
      </p>
      <div id="packs"></div>

      <template id="pack">
        <section class="pack">
          <div class="pack-title">
            <span class="avatar" aria-hidden="true"></span>
            <div>
              <h2></h2>
              <p class="description"></p>
            </div>
          </div>
          <div class="actions">
            <a class="button primary add">{{icon:Plus}} Add to the app</a>
            <a class="button download" download>{{icon:Download}} Download</a>
            <a class="button remix"
              >{{icon:SlidersHorizontal}} Remix in the editor</a
            >
          </div>
          <ul class="tiles"></ul>
          <details>
            <summary>Credits</summary>
            <dl class="credits"></dl>
          </details>
        </section>
      </template>
      {{part:tile}}
    </main>
    {{part:footer}}
  </body>
</html>
