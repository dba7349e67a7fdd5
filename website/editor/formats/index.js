/**
 * index.js
 * Opens any file as a sound. Its first bytes decide the format, and only that
 * format's code is loaded.
 *
 * A sound is `{file, sampleRate, channelCount, frameCount, read(start, count)}`.
 * `file` is what to store: it opens as the same sound, and holds nothing else.
 * `read` decodes just the frames asked for, in the speaker order of a WAV.
 */

import { tagSize } from "../../../core/audio/mp3Tags.js";
import { UserError } from "../../../core/errors.js";
import { checkSourceSeconds } from "../limits.js";
import { bytesAt, textOf } from "./blobs.js";
import { openMp3 } from "./mp3.js";
import { damaged, fetched, notSound, unsupported } from "./refusals.js";
import { openStream } from "./streams.js";
import { openWav } from "./wav.js";

const HEAD_BYTES = 400;

const container = async (...what) =>
  (await fetched(import("./container.js"))).openContainer(...what);
const caf = async (...what) =>
  (await fetched(import("./caf.js"))).openCaf(...what);
const stream = (kind) => (file) => openStream(file, kind);
const refuse = (refusal) => (file, browser, name) =>
  Promise.reject(refusal(name));
const [other, noSound] = [unsupported, notSound].map(refuse);

/* eslint-disable no-control-regex -- formats begin with such bytes */
const FORMATS = [
  [/^RIFF.{4}WAVE/s, "a WAV file", openWav],
  [/^(RF64|RIFX)/, "a WAV file", container],
  [/^.{4}ftyp(hei|mif1|avif)/s, "a picture", noSound],
  [/^.{4}(ftyp|moov|mdat|wide|free)/s, "an M4A or MP4 file", container],
  [/^\x1aE\xdf\xa3/, "a WebM or MKV file", container],
  [/^OggS.{24}\x7fFLAC/s, "an Ogg FLAC file", stream("flac")],
  [/^OggS.{24}Speex/s, "a Speex file", other],
  [/^OggS/, "an Ogg file", container],
  [/^fLaC/, "a FLAC file", container],
  [/^\xff[\xf0\xf1\xf8\xf9]/, "an AAC file", container],
  [/^(.{4})?G.{187}(.{4})?G.{187}(.{4})?G/s, "an MPEG-TS video", container],
  [/^FORM.{4}AIF[FC]/s, "an AIFF file", stream("aiff")],
  [/^caff/, "a CAF file", caf],
  [/^#!AMR/, "an AMR file", stream("amr")],
  [/^0&\xb2u/, "a Windows Media file", stream("wma")],
  [/^\x0bw/, "an AC-3 file", stream("ac3")],
  [/^\xff[\xf4\xf5\xfc\xfd]/, "an MP2 file", stream("mpeg")],
  [/^RIFF.{4}AVI /s, "an AVI video", other],
  [/^FLV\x01/, "a Flash video", other],
  [/^\0\0\x01\xba/, "an MPEG video", other],
  [/^\x02?#!SILK/, "a SILK voice message", other],
  [/^MThd/, "a MIDI file", other],
  [/^MAC /, "a Monkey's Audio file", other],
  [/^wvpk/, "a WavPack file", other],
  [/^TTA1/, "a True Audio file", other],
  [/^(MPCK|MP\+)/, "a Musepack file", other],
  [/^(DSD |FRM8)/, "a DSD file", other],
  [/^\x7f\xfe\x80\x01/, "a DTS file", other],
  [/^\.snd/, "a Sun AU file", other],
  [/^\.(RMF|ra\xfd)/, "a RealMedia file", other],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF.{4}WEBP)/s, "a picture", noSound],
  [/^%PDF/, "a PDF document", noSound],
  [/^\s*<(!doctype html|html)/i, "a web page", noSound],
  [/^(#EXTM3U|\[playlist])/, "a playlist", noSound],
  // An MP3 has no signature, and may begin with anything.
  [/^/, "an MP3", openMp3],
];
/* eslint-enable no-control-regex */

async function formatOf(file) {
  // FLAC and AAC files get ID3 tags too.
  const start = tagSize(await bytesAt(file, 0, HEAD_BYTES), 0);
  const head = textOf(await bytesAt(file, start, start + HEAD_BYTES));
  return FORMATS.find(([signature]) => signature.test(head));
}

/**
 * Rejects with a UserError. `browser.decode(bytes, sampleRate)` resolves to the
 * channels that the browser's own decoder finds in a small file.
 */
export async function openSound(file, browser) {
  const [, name, open] = await formatOf(file);
  const sound = await open(file, browser, name).catch((error) => {
    throw error instanceof UserError ? error : damaged(name);
  });
  const { frameCount, sampleRate, channelCount } = sound;
  const playable =
    frameCount > 0 &&
    sampleRate >= 1000 &&
    sampleRate <= 768000 &&
    channelCount <= 32;
  if (!playable) throw damaged(name);
  checkSourceSeconds(frameCount / sampleRate);
  return sound;
}
