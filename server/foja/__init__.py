import zoneinfo

# An empty search path selects the locked tzdata package. The host's zone files can predate
# Mexico's abolition of daylight saving time.
zoneinfo.reset_tzpath(to=[])
