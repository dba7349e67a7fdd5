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
              or friends. Ring the dinner bell, sound the air horn or say good
              night in your own voice.
            </p>
            <div class="actions">
              <a class="button primary" href="./app/"
                >Open the app {{icon:ArrowRight}}</a
              >
              <a class="button" href="./packs/">Browse sound packs</a>
            </div>
            <p class="caption">No account, and nothing to install.</p>
            <h2 id="reach">When will they hear it?</h2>
            <ul class="limits">
              <li>
                {{icon:Globe}}<span
                  ><b>In a browser:</b> while the page is open.</span
                >
              </li>
              <li>
                {{icon:Smartphone}}<span
                  ><b>Android app:</b> open or closed, unless Do Not Disturb is
                  on.
                  <span id="android-app" hidden
                    ><a download>Get the Android app</a></span
                  ></span
                >
              </li>
              <li>
                {{icon:Smartphone}}<span
                  ><b>iPhone app:</b> while it is open. The rest wait for
                  you.</span
                >
              </li>
            </ul>
            <p class="caption">
              The phone apps are built from the source code, and have not yet
              been run on a phone.
            </p>
          </div>
          <div class="phone" role="group" aria-label="A board to try">
            <p class="phone-title">
              <span aria-hidden="true">🏡</span> Our lot
            </p>
            <ul id="samples" class="tiles samples"></ul>
            <p class="phone-foot">
              {{icon:Pointer}} Go on, tap one. They really play.
            </p>
          </div>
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
              Send a link or show its QR code, and the sounds follow. Nobody
              signs up, and anyone can mute a sound or the whole group.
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
            There are packs for jokers, couples, families and group chats. Start
            from one, then add your own.
          </p>
          <nav id="packs" class="chips" aria-label="Packs"></nav>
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
        <picture>
          <source
            srcset="../../docs/images/editor-dark.png"
            media="(prefers-color-scheme: dark)"
          />
          <img
            class="window"
            src="../../docs/images/editor.png"
            width="1280"
            height="800"
            loading="lazy"
            alt="The editor, with the waveforms of several sounds on a timeline."
          />
        </picture>
      </section>

      <section id="privacy" class="wrap band" aria-labelledby="private">
        <h2 id="private">Your sounds stay yours</h2>
        <p class="lede">
          A small server, the relay, passes each press along, locked with a key
          that only your group has. Anyone with the group's file or link has
          that key, so share them with care. The sounds themselves go straight
          from device to device, or in a file that you send.
        </p>
        <div class="columns">
          <div>
            <h3>The relay never sees</h3>
            <ul class="rows safe">
              <li>{{icon:Lock}} Your recordings, or any other audio</li>
              <li>{{icon:Lock}} Which button you pressed</li>
              <li>{{icon:Lock}} Group names, labels and nicknames</li>
              <li>{{icon:Lock}} Your group's key</li>
            </ul>
          </div>
          <div>
            <h3>The relay can see</h3>
            <ul class="rows">
              <li>
                {{icon:Eye}} Random IDs for each group and each device in it
              </li>
              <li>
                {{icon:Eye}} When a device is connected, sends, or calls another
                to swap sounds
              </li>
              <li>
                {{icon:Eye}} Locked messages. It keeps each press for 72 hours
              </li>
              <li>
                {{icon:Eye}} Your network (IP) address, which it does not store
              </li>
            </ul>
          </div>
          <div>
            <h3>Members can see</h3>
            <ul class="rows">
              <li>
                {{icon:Users}} The board, your nickname, what you send and when
                you are online
              </li>
              <li>
                {{icon:ArrowLeftRight}} Your network (IP) address, while “Swap
                sounds directly” is on. It can show roughly where you are
              </li>
              <li>
                {{icon:ToggleRight}} That is a switch in each group, shown
                before you join or share. With it off, sounds travel only in
                files
              </li>
            </ul>
          </div>
        </div>
      </section>
      {{part:tile}}
    </main>
    {{part:footer}}
  </body>
</html>
