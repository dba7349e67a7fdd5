-- What is done to one device.
--   topics  set of its topic IDs
--   socket  ID of the link through which it is connected
--   window  "<time> <topic and nonce>" of its last send
--   seen    the shard's devices, by when they were last seen

local topics, socket, window, seen = unpack(KEYS)

local function see()
  if redis.call("EXISTS", topics) == 1 then redis.call("ZADD", seen, now, id) end
end

local function addTopic(topic, mode)
  local has = redis.call("SISMEMBER", topics, topic) == 1
  if not has and mode == "checked" and redis.call("SCARD", topics) >= MAX_TOPICS then
    return { "too_many_topics" }
  end
  if mode ~= "existing" then redis.call("SADD", topics, topic) end
  see()
  return { "ok", orEmpty(redis.call("GET", socket)) }
end

local function removeTopic(topic)
  redis.call("SREM", topics, topic)
  if redis.call("EXISTS", topics) == 0 then redis.call("ZREM", seen, id) end
end

-- Gives the outcome, the time left in the window, and when it was taken.
local function takeWindow(topic, nonce, interval)
  if redis.call("SISMEMBER", topics, topic) == 0 then return { "not_subscribed" } end
  local startedAt, holder = string.match(orEmpty(redis.call("GET", window)), "(%d+) (.+)")
  local left = timeLeft(startedAt, interval)
  if left > 0 then
    -- A retry may overtake the send that it repeats, and shares its window.
    return { "held", holder == topic .. nonce and 0 or left }
  end
  redis.call("SET", window, now .. " " .. topic .. nonce, "PX", interval + LEASE)
  see()
  return { "taken", 0, now }
end

local function giveBackWindow(topic, nonce, takenAt)
  if redis.call("GET", window) == takenAt .. " " .. topic .. nonce then
    redis.call("DEL", window)
  end
end

local function connect()
  local previous = redis.call("SET", socket, link, "PX", LEASE, "GET")
  if previous and previous ~= link then
    redis.call("SPUBLISH", channels .. previous, "moved " .. id)
  end
  see()
  return { now, redis.call("SMEMBERS", topics) }
end

local function confirm()
  local holder = redis.call("GET", socket)
  if holder ~= link then return holder and "moved" or "forgotten" end
  redis.call("PEXPIRE", socket, LEASE)
  see()
  return "here"
end

local function disconnect()
  if redis.call("GET", socket) == link then redis.call("DEL", socket) end
  return redis.call("SMEMBERS", topics)
end

-- Gives the topics to leave, if the device is still unseen and has no socket.
local function lapsedTopics()
  if redis.call("EXISTS", socket) == 1 then see() end
  local seenAt = tonumber(redis.call("ZSCORE", seen, id))
  if seenAt and seenAt >= now - DEVICE_LIFETIME then return {} end
  if redis.call("EXISTS", topics) == 0 then redis.call("ZREM", seen, id) end
  return redis.call("SMEMBERS", topics)
end
