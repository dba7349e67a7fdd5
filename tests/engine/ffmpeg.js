/**
 * ffmpeg.js
 * An independent decoder and loudness meter for exported files.
 */

import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const METER =
  "asplit[out][meter];[meter]ebur128=peak=true,anullsink;[out]anull";

/** `{samples, seconds, channelCount, loudness, truePeak}`, samples interleaved. */
export async function inspect(bytes, inputOptions = []) {
  const folder = await mkdtemp(path.join(tmpdir(), "engine-test-"));
  try {
    // From a pipe, ffmpeg would not trim an MP3's end.
    const file = path.join(folder, "sound");
    await writeFile(file, bytes);
    const { stdout, stderr } = await promisify(execFile)(
      "ffmpeg",
      [
        "-nostats",
        ...inputOptions,
        "-i",
        file,
        "-filter_complex",
        METER,
        "-f",
        "f32le",
        "-",
      ],
      { encoding: "buffer", maxBuffer: Infinity },
    );
    const log = stderr.toString();
    const last = (pattern) =>
      Number([...log.matchAll(pattern)].at(-1)[1].replace("inf", "Infinity"));
    const [, rate, layout] = /Audio: pcm_f32le, (\d+) Hz, (\w+)/.exec(
      log.slice(log.indexOf("Output #0")),
    );
    const channelCount = { mono: 1, stereo: 2 }[layout];
    const samples = new Float32Array(new Uint8Array(stdout).buffer);
    return {
      samples,
      channelCount,
      seconds: samples.length / channelCount / rate,
      loudness: last(/I: +(\S+) LUFS/g),
      truePeak: last(/Peak: +(\S+) dBFS/g),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
