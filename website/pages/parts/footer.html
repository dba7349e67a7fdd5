<footer class="footer">
  <div class="wrap">
    <p>No accounts, cookies or analytics.</p>
    <nav aria-label="Footer">
      <a href="{{root}}#privacy">Privacy</a>
      <a href="{{root}}licences/">Licences</a>
    </nav>
  </div>
</footer>
