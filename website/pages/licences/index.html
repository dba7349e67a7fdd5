<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Licences · Group Soundboard</title>
    <meta
      name="description"
      content="The libraries, font and recordings that Group Soundboard includes, and their licences."
    />
    {{part:head}}
  </head>
  <body>
    {{part:header}}
    <main class="wrap band prose">
      <h1>Licences</h1>
      <p class="lede">
        Group Soundboard includes other people's work, with thanks.
      </p>

      <h2>MP3 encoding and decoding</h2>
      <p>
        The app and the editor encode with
        <a href="https://lame.sourceforge.io/">LAME</a>, © The LAME Project, and
        the editor decodes with <a href="https://www.mpg123.de/">mpg123</a>, ©
        the mpg123 project. Both are used under the
        <a href="./lgpl-2.1.txt">GNU Lesser General Public License 2.1</a>. They
        load as separate files, which you may replace with builds of your own.
        Their source and build scripts are in
        <a href="https://github.com/arseneyr/wasm-media-encoders"
          >wasm-media-encoders</a
        >
        and
        <a href="https://github.com/eshaz/wasm-audio-decoders"
          >wasm-audio-decoders</a
        >.
      </p>
      <p>
        The encoder's package also carries libvorbis and libogg, under
        <a href="./xiph.txt">Xiph.org's BSD licence</a>.
      </p>

      <h2>Other formats</h2>
      <p>
        The editor decodes AC-3 and Windows Media with code of
        <a href="https://ffmpeg.org/">FFmpeg</a>, under the same Lesser General
        Public License, and again as separate files. Their source and build
        scripts are in
        <a href="https://github.com/audiojs/decode">audiojs/decode</a>. Opus,
        Vorbis and FLAC are decoded by Xiph.org's libraries, under
        <a href="./xiph.txt">its BSD licence</a>.
      </p>
      <p>
        AMR is decoded by OpenCORE, and Apple Lossless by a port of Apple's
        decoder, © 2011 Apple Inc., both under the Apache License 2.0. That port
        is the only file that the editor takes from @audio/decode-aac: the
        package's AAC decoder, which is under the GPL, is not included.
      </p>

      <h2>Sounds</h2>
      <p>
        The packs are synthesised, or made from recordings that their authors
        put in the public domain (CC0). The
        <a href="../packs/">packs page</a> credits each one.
      </p>

      <h2>Font, icons and code</h2>
      <p>
        The font is Figtree, under the SIL Open Font License 1.1, and the icons
        are Lucide's, under the ISC licence. These files list every package,
        with its licence:
      </p>
      <ul class="rows">
        <li>
          {{icon:FileText}}
          <a href="../app/licences.txt">Packages in the app</a>
        </li>
        <li>
          {{icon:FileText}}
          <a href="../editor/licences.txt">Packages in the editor</a>
        </li>
        <li>
          {{icon:FileText}}
          <a href="../licences.txt">Packages in these pages</a>
        </li>
      </ul>
      <p>
        Where a package only names the MIT licence,
        <a href="./mit.txt">this is its text</a>. It also covers pako, © Vitaly
        Puzrin and Andrei Tuputcyn, which is part of JSZip.
      </p>
    </main>
    {{part:footer}}
  </body>
</html>
