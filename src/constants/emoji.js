// The first row is what the picker shows before it is opened out.
export default [
  ["Favourites", "🔔 🎉 ❤️ 😂 🏠 🎲 🍝 👋 😘 📣 🥁 🐶 🎮 ⭐"],
  [
    "Faces",
    "😀 🤣 😊 😍 🥰 😎 🤪 😜 🤔 🙄 😏 😴 🥱 😭 😱 😡 🤯 🥳 🤫 😬 🤡 💩 👻 💀 👽 🤖 😈 🙈",
  ],
  [
    "People and love",
    "👍 👎 👏 🙌 🙏 💪 🤝 🤗 👀 💋 💌 💕 💔 💍 🌹 👶 👧 👦 👩 👨 👵 👴 👪 💑 🧙 🦸 🕺 💃",
  ],
  [
    "Animals and nature",
    "🐱 🦊 🐻 🐼 🦁 🐮 🐷 🐸 🐵 🐔 🦆 🦉 🐺 🐴 🦄 🐝 🦗 🐐 🐉 🦖 🐳 ☀️ 🌙 🌈 ⚡ 🔥 🌊 💨",
  ],
  [
    "Food and home",
    "🍕 🍔 🌮 🍣 🥞 🍿 🍪 🎂 🍦 ☕ 🍺 🍷 🥂 🍽️ 🛏️ 🛁 🧹 🧺 🚪 🔑 🛒 📚 🎒 💊 🚗 🚌 ✈️ 🏖️",
  ],
  [
    "Play and sound",
    "🎵 🎺 🎸 🎹 🎻 🎤 🔊 🚨 ⏰ ☎️ 💥 ✨ 🏆 🥇 ⚽ 🏀 🎯 🃏 ⚔️ 🛡️ 🔮 💰 🎁 🚀 ✅ ❌ ❓ 💯",
  ],
].map(([title, emoji]) => ({ title, emoji: emoji.split(" ") }));
