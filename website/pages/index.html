<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <script type="module" src="./home.js"></script>
    <title>Group Soundboard: hold a button, and your friends hear it</title>
    <meta
      name="description"
      content="Shared sound buttons for couples, families and friends. Tap to hear a sound, hold to send it. Encrypted, with no account."
    />
    {{part:head}}
  </head>
  <body>
    {{part:header}}
    <main>
      <section class="hero">
        <div class="wrap">
          <div class="hero-text">
            <h1>Hold a button.<br />Your friends hear&nbsp;it.</h1>
            <p>
              A board of sound buttons that you share with your partner, family
              or friends. Send a kiss, a dinner bell or a sad trombone straight
              to their phones.
            </p>
            <div class="actions">
              <a class="button primary" href="./app/"
                >Open the app {{icon:ArrowRight}}</a
              >
              <a class="button" href="./packs/">Browse sound packs</a>
            </div>
            <p class="caption">
              Runs in your browser. No account, nothing to install.
            </p>
          </div>
          <img
            class="phone"
            src="../../docs/images/board.png"
            width="390"
            height="682"
            alt="The app showing a group's board: a grid of coloured buttons, each with an emoji and a label."
          />
        </div>
      </section>

      <section class="wrap band" aria-labelledby="how">
        <h2 id="how">How it works</h2>
        <ol class="points">
          <li>
            {{icon:Mic}}
            <h3>Fill a board</h3>
            <p>
              Record up to 10 seconds, import an MP3 or start from a pack. Give
              each sound a label, an emoji and a colour.
            </p>
          </li>
          <li>
            {{icon:Users}}
            <h3>Invite your people</h3>
            <p>
              Send them the group file or show its QR code. Nobody signs up, and
              anyone can mute a sound or the whole group.
            </p>
          </li>
          <li>
            {{icon:BellRing}}
            <h3>Tap to hear, hold to send</h3>
            <p>
              A tap plays only for you. A hold reaches everyone else as a
              notification, at most once every 5 seconds.
            </p>
          </li>
        </ol>
      </section>

      <section class="tinted" aria-labelledby="try">
        <div class="wrap band">
          <h2 id="try">Sounds for every group</h2>
          <p class="lede">
            There are packs for jokers, couples, families and group chats. Tap a
            button to hear it.
          </p>
          <ul id="samples" class="tiles samples"></ul>
          <div class="actions">
            <a class="button" href="./packs/"
              >See all the packs {{icon:ArrowRight}}</a
            >
          </div>
        </div>
      </section>

      <section class="wrap band split" aria-labelledby="remix">
        <div>
          <h2 id="remix">Mix your own</h2>
          <p class="lede">
            Layer your voice over a drum roll, change its pitch, add an echo,
            and put the result on your board. The editor works in your browser
            and uploads nothing.
          </p>
          <div class="actions">
            <a class="button" href="./editor/"
              >Open the editor {{icon:ArrowRight}}</a
            >
          </div>
        </div>
        <img
          class="window"
          src="../../docs/images/editor.png"
          width="1280"
          height="800"
          loading="lazy"
          alt="The editor, with the waveforms of several sounds on a timeline."
        />
      </section>

      <section id="privacy" class="wrap band" aria-labelledby="private">
        <h2 id="private">Your sounds stay yours</h2>
        <p class="lede">
          A small server, the relay, passes each press along. The press is
          encrypted with a key that only your group has. Anyone with the group's
          file or link has that key, so share them with care.
        </p>
        <div class="columns">
          <div>
            <h3>The relay can see</h3>
            <ul class="rows">
              <li>
                {{icon:Eye}} Random IDs for each group and each device in it
              </li>
              <li>
                {{icon:Eye}} When a device is connected, and when it sends
              </li>
              <li>
                {{icon:Eye}} Encrypted messages, all one size, kept for 72 hours
              </li>
              <li>{{icon:Eye}} Your IP address, which it does not store</li>
            </ul>
          </div>
          <div>
            <h3>The relay cannot see</h3>
            <ul class="rows safe">
              <li>{{icon:Lock}} Your recordings, or any other audio</li>
              <li>{{icon:Lock}} Which button you pressed</li>
              <li>{{icon:Lock}} Group names, labels and nicknames</li>
              <li>{{icon:Lock}} Your group's key</li>
            </ul>
          </div>
        </div>
      </section>

      <section class="wrap band" aria-labelledby="reach">
        <h2 id="reach">When will it reach them?</h2>
        <p class="lede">
          No outside push service is involved, so it depends on the device. The
          phone apps are built from the source code, and have not yet been run
          on a phone.
        </p>
        <ul class="points">
          <li>
            {{icon:Globe}}
            <h3>In a browser</h3>
            <p>
              While the tab is open. Turn on “Play sounds here” to hear them out
              loud.
            </p>
          </li>
          <li>
            {{icon:Smartphone}}
            <h3>In the Android app</h3>
            <p>
              In the background too, as a notification that respects Do Not
              Disturb.
            </p>
          </li>
          <li>
            {{icon:Smartphone}}
            <h3>In the iPhone app</h3>
            <p>
              While the app is open. Sounds that were missed are waiting when it
              is next opened.
            </p>
          </li>
        </ul>
      </section>
      {{part:tile}}
    </main>
    {{part:footer}}
  </body>
</html>
