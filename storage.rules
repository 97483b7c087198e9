rules_version = '2';

// Files are served only by the API, which checks the owner's token.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
