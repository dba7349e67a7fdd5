-- What is done to one topic.
--   members    device -> its start; it receives bings that are later than that
--   cards      device -> "<at> <nonce> <cipher>"
--   listeners  set of "<device> <link>", for each socket that wants live frames
--   state      last: the newest bing's `at`; sent: when it really was sent;
--              digest: of the cards, unless they have changed since it was asked for
--   bings      "<at> <nonce> <cipher> <sender>" by `at`
--   nonces     the same bings' nonces by `at`
--   movers     the devices that have a handover, by its `at`
--   handovers  device -> "<nonce> <cipher>"
--   oldest     the shard's topics, by a time no later than their oldest bing

local members, cards, listeners, state, bings, nonces, movers, handovers, oldest = unpack(KEYS)

-- Gives link -> devices, for the members that `wanted` accepts.
local function listening(wanted)
  local byLink = {}
  for _, entry in ipairs(redis.call("SMEMBERS", listeners)) do
    local device, via = string.match(entry, "(%w+) (%w+)")
    if wanted(device) and redis.call("HEXISTS", members, device) == 1 then
      byLink[via] = byLink[via] or {}
      table.insert(byLink[via], device)
    end
  end
  return byLink
end

-- Publishes `message`, if any, once to each relay that holds wanted devices, and
-- lists those devices. A link that nobody listens on has ended for good.
local function announce(wanted, message)
  local reached, list = {}, {}
  for via, devices in pairs(listening(wanted)) do
    local hearers
    if message then
      hearers = redis.call("SPUBLISH", channels .. via, message .. " " .. table.concat(devices, ","))
    else
      hearers = redis.call("PUBSUB", "SHARDNUMSUB", channels .. via)[2]
    end
    for _, device in ipairs(devices) do
      if hearers == 0 then
        redis.call("SREM", listeners, device .. " " .. via)
      elseif not reached[device] then
        reached[device] = true
        table.insert(list, device)
      end
    end
  end
  return list
end

local function everyone() return true end

local function only(device)
  return function(other) return other == device end
end

local function except(device)
  return function(other) return other ~= device end
end

local function hasMoved(device)
  return redis.call("ZSCORE", movers, device) ~= false
end

local function recipientsOf(device)
  local moved = { [device] = true }
  for _, mover in ipairs(redis.call("ZRANGE", movers, 0, -1)) do moved[mover] = true end
  return function(other) return not moved[other] end
end

local function cardsDigest()
  local digest = redis.call("HGET", state, "digest")
  if digest then return digest end
  local all = redis.call("HGETALL", cards)
  if #all == 0 then return "" end
  digest = string.sub(redis.sha1hex(table.concat(all, " ")), 1, 16)
  redis.call("HSET", state, "digest", digest)
  return digest
end

local function newestAt()
  return tonumber(redis.call("HGET", state, "last")) or 0
end

-- Gives whether the card changed.
local function putCard(device, card)
  local at, old = string.match(orEmpty(redis.call("HGET", cards, device)), "(%d+) (.+)")
  if card == "" or card == old then return false end
  redis.call("HSET", cards, device, math.max(now, (at or 0) + 1) .. " " .. card)
  redis.call("HDEL", state, "digest")
  return true
end

local function register(device, card, mayCreate, via)
  local isNew = redis.call("HEXISTS", members, device) == 0
  if isNew then
    if mayCreate ~= "true" then return "absent" end
    if redis.call("HLEN", members) >= MAX_MEMBERS then return "topic_full" end
    redis.call("HSET", members, device, newestAt())
    redis.call("PERSIST", listeners)
  end
  if via ~= "" then redis.call("SADD", listeners, device .. " " .. via) end
  announce(putCard(device, card) and everyone or only(device), "cards " .. id)
  local moved = redis.call("ZRANGE", movers, 0, -1)
  if #moved > 0 then announce(only(device), "handovers " .. id .. " " .. table.concat(moved, ",")) end
  return isNew and "created" or "kept"
end

local function unregister(device)
  for _, entry in ipairs(redis.call("SMEMBERS", listeners)) do
    if string.match(entry, "%w+") == device then redis.call("SREM", listeners, entry) end
  end
  redis.call("HDEL", members, device)
  redis.call("ZREM", movers, device)
  redis.call("HDEL", handovers, device)
  if redis.call("HDEL", cards, device) == 1 then
    redis.call("HDEL", state, "digest")
    announce(everyone, "cards " .. id)
  end
  if redis.call("EXISTS", members) == 0 then
    redis.call("DEL", state, bings, nonces)
    redis.call("PEXPIRE", listeners, LEASE)
    redis.call("ZREM", oldest, id)
  end
end

local function readHandover(device)
  return { redis.call("ZSCORE", movers, device), redis.call("HGET", handovers, device) }
end

-- Gives its `at`, and 1 if it changed.
local function putHandover(device, handover)
  if redis.call("HEXISTS", members, device) == 0 then return nil end
  local at, old = unpack(readHandover(device))
  if old == handover then return { tonumber(at), 0 } end
  at = math.max(now, (redis.call("ZRANGE", movers, -1, -1, "WITHSCORES")[2] or 0) + 1)
  redis.call("ZADD", movers, at, device)
  redis.call("HSET", handovers, device, handover)
  announce(except(device), "handovers " .. id .. " " .. device)
  return { at, 1 }
end

local function send(sender, nonce, cipher, interval, deviceWait, sendBy)
  if redis.call("HEXISTS", members, sender) == 0 then return { "not_subscribed" } end
  local recipients = redis.call("HLEN", members) - redis.call("ZCARD", movers)
  if not hasMoved(sender) then recipients = recipients - 1 end
  local others = recipientsOf(sender)

  local heldAt = tonumber(redis.call("ZSCORE", nonces, nonce))
  if heldAt and heldAt > now - BING_LIFETIME then
    return { "repeated", recipients, #announce(others), heldAt }
  end
  if sendBy ~= "" and now > tonumber(sendBy) then
    local oldestAt = redis.call("ZRANGE", nonces, 0, 0, "WITHSCORES")[2]
    return { "too_late", now, redis.call("ZCARD", nonces), tonumber(oldestAt) }
  end
  local last, sent = unpack(redis.call("HMGET", state, "last", "sent"))
  local wait = math.max(deviceWait, timeLeft(sent, interval))
  if wait > 0 then return { "rate_limited", wait } end

  local at = math.max(now, (last or 0) + 1)
  local bing = at .. " " .. nonce .. " " .. cipher
  redis.call("HSET", state, "last", at, "sent", now)
  redis.call("ZADD", bings, at, bing .. " " .. sender)
  redis.call("ZADD", nonces, at, nonce)
  redis.call("ZREMRANGEBYRANK", bings, 0, -KEPT_BINGS - 1)
  redis.call("ZREMRANGEBYRANK", nonces, 0, -KEPT_BINGS - 1)
  redis.call("ZADD", oldest, "LT", at, id)
  return { "sent", recipients, #announce(others, "bing " .. id .. " " .. bing) }
end

local function catchUp(device, cursor, knownDigest)
  -- Forgets this device's links that have ended.
  announce(only(device))
  -- Even for a stranger, whose registration may be half done.
  redis.call("SADD", listeners, device .. " " .. link)
  local start = redis.call("HGET", members, device)
  if not start then
    if redis.call("EXISTS", members) == 0 then redis.call("PEXPIRE", listeners, LEASE) end
    return nil
  end
  local handled = tonumber(cursor) > newestAt() and 0 or cursor
  local after = math.max(start, handled, now - BING_LIFETIME)
  local digest = cardsDigest()
  return {
    digest,
    digest ~= knownDigest and redis.call("HGETALL", cards),
    redis.call("ZRANGE", movers, 0, -1),
    hasMoved(device) and {} or redis.call("ZRANGEBYSCORE", bings, "(" .. after, "+inf"),
  }
end

local function readEarlier(device)
  local start = redis.call("HGET", members, device) or 0
  return { now, redis.call("ZRANGEBYSCORE", bings, "(" .. now - BING_LIFETIME, start) }
end

local function stopListening(device)
  redis.call("SREM", listeners, device .. " " .. link)
end

local function readTopic()
  return { redis.call("HKEYS", members), cardsDigest(), redis.call("HGETALL", cards) }
end

local function listOnline(device)
  if redis.call("HEXISTS", members, device) == 0 then return nil end
  return announce(recipientsOf(device))
end

local function passOffer(device, offer)
  return #announce(only(device), "offer " .. id .. " " .. offer)
end

local function expireBings()
  redis.call("ZREMRANGEBYSCORE", bings, "-inf", now - BING_LIFETIME)
  redis.call("ZREMRANGEBYSCORE", nonces, "-inf", now - BING_LIFETIME)
  local at = redis.call("ZRANGE", nonces, 0, 0, "WITHSCORES")[2]
  if at then redis.call("ZADD", oldest, at, id) else redis.call("ZREM", oldest, id) end
end
