<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- This page stands in for addresses of any depth. -->
    <base href="/" />
    <title>Page not found · Group Soundboard</title>
    <meta name="description" content="There is no page at this address." />
    {{part:head}}
  </head>
  <body>
    {{part:header}}
    <main class="wrap band message">
      <span class="avatar" aria-hidden="true">🦗</span>
      <h1>There is no page here</h1>
      <p class="lede">
        Check the address. If a friend sent it, ask for the link again.
      </p>
      <div class="actions stacked">
        <a class="button primary" href="./app/">Open the app</a>
        <a class="button" href="./">Go to the home page</a>
      </div>
    </main>
    {{part:footer}}
  </body>
</html>
