rules_version = '2';

// Whatever is not allowed here is denied. The server uses the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{accountId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == accountId;
      }

      allow read: if isOwner();

      match /{collection}/{recordId} {
        allow read: if isOwner();
      }

      match /entries/{faxId} {
        function isValidEntryUpdate(entry) {
          return entry.diff(resource.data).affectedKeys().hasOnly(['read', 'note', 'updatedAt'])
            && entry.read is bool
            && entry.note is string
            // MAX_NOTE_LENGTH in domain/limits.ts.
            && entry.note.size() <= 500
            // Other devices find changes by this field.
            && entry.updatedAt == request.time;
        }

        allow update: if isOwner()
          && resource.data.deleted == false
          && isValidEntryUpdate(request.resource.data);
      }

      match /settings/preferences {
        function areValidPreferences(preferences) {
          return preferences.keys().hasOnly(['schemaVersion', 'notificationsEnabled'])
            && preferences.schemaVersion == 1
            && preferences.notificationsEnabled is bool;
        }

        allow create, update: if isOwner()
          && areValidPreferences(request.resource.data)
          // An ID token outlives a deleted account by up to an hour.
          && exists(/databases/$(database)/documents/accounts/$(accountId));
      }
    }
  }
}
