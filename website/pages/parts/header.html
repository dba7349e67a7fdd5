<header class="masthead">
  <div class="wrap">
    <a class="brand" href="{{root}}">
      <img
        src="{{root}}../../src/assets/icons/logo.svg"
        alt=""
        width="32"
        height="32"
      />
      Group Soundboard
    </a>
    <nav aria-label="Main">
      <a href="{{root}}packs/">Packs</a>
      <a href="{{root}}editor/">Editor</a>
      <a href="{{root}}app/">App</a>
    </nav>
  </div>
</header>
