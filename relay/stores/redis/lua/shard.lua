-- What is done to one shard.
--   seen, oldest  as in device.lua and topic.lua
--   links         the links that probe through this shard, by their last probe

local seen, oldest, links = unpack(KEYS)

-- Gives some devices and some topics that have something to expire.
local function due(count)
  return {
    redis.call("ZRANGEBYSCORE", seen, "-inf", "(" .. now - DEVICE_LIFETIME, "LIMIT", 0, count),
    redis.call("ZRANGEBYSCORE", oldest, "-inf", now - BING_LIFETIME, "LIMIT", 0, count),
  }
end

-- Gives how many hear this link's channel, and 1 if Redis had no record of the link.
local function probe()
  local unknown = redis.call("ZADD", links, now, link)
  redis.call("ZREMRANGEBYSCORE", links, "-inf", now - LEASE)
  return { redis.call("PUBSUB", "SHARDNUMSUB", channels .. link)[2], unknown }
end

-- Redis refuses to start a script that may write when it could not take a write.
local function checkWritable()
end

local function time()
  return now
end
