# Ids of prayers whose file was deleted, one a line as "- prayer-id".
# Installed apps delete these prayers at their next catalog update.
