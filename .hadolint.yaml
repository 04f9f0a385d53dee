# Debian removes a package version when it publishes a security update, so apt pins break builds.
ignored: [DL3008]
