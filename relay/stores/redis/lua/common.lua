-- The start of every script. The constants above it come from scripts.js.

local id, channels, link = ARGV[1], ARGV[2], ARGV[3]

-- Redis keeps the time, so that relays need not agree on it. Tests pass their own.
local now = tonumber(ARGV[4])
if not now then
  local time = redis.call("TIME")
  now = time[1] * 1000 + math.floor(time[2] / 1000)
end

-- A start in the future means that the clock stepped back, which locks nobody out.
local function timeLeft(startedAt, interval)
  startedAt = tonumber(startedAt)
  if not startedAt or startedAt > now then return 0 end
  return math.max(startedAt + interval - now, 0)
end

-- Redis gives false for a missing value.
local function orEmpty(value)
  return value or ""
end
