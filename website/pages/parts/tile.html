<template id="tile">
  <li>
    <button class="tile" type="button" aria-pressed="false">
      <span class="tile-emoji" aria-hidden="true"></span>
      <span class="tile-label"></span>
    </button>
  </li>
</template>
<p id="playback-error" class="toast" role="alert"></p>
