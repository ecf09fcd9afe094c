rules_version = '2';

// Whatever is not allowed here is denied. Roles, land and every registry field are written only
// by the functions, which also check what is inside a request's content.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.get('expiresAt', 0) > request.time.toMillis();
    }

    function hasHolding(holdingId) {
      return exists(/databases/$(database)/documents/users/$(uid)/holdings/$(holdingId));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    allow get: if isOwner();

    match /reference/actionTypes {
      allow get: if isOwner();
    }

    match /holdings/{holdingId} {
      allow read: if isOwner();

      match /land/{part} {
        allow read: if isOwner();
      }

      match /labels/{labelId} {
        function isLabel(label) {
          return label.keys().hasOnly(['kind', 'name', 'elementRefs'])
            && label.kind in ['name', 'group']
            && isText(label.name, 60)
            && isText(label.elementRefs, 100000)
            && isText(labelId, 80);
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isLabel(request.resource.data) && hasHolding(holdingId);
      }

      match /marks/labels {
        allow get: if isOwner();
        allow create, update: if isOwner()
          && request.resource.data.keys().hasOnly(['mark'])
          && isText(request.resource.data.mark, 64)
          && hasHolding(holdingId);
      }
    }

    match /actions/{localId} {
      function carriesRequest(action) {
        let change = action.request;
        return change.keys().hasOnly(['changeId', 'op', 'baseVersion', 'content'])
          && isText(change.changeId, 64)
          && change.op in ['create', 'update', 'delete', 'submit']
          && (change.baseVersion == null || isText(change.baseVersion, 24))
          && (change.content == null || isText(change.content, 200000))
          && hasHolding(action.holdingId);
      }

      allow read: if isOwner();
      allow create: if isOwner()
        && request.resource.data.keys().hasOnly(['holdingId', 'request'])
        && isText(localId, 64)
        && carriesRequest(request.resource.data);
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['request'])
        && carriesRequest(request.resource.data);
      allow delete: if isOwner() && (resource == null || !('registry' in resource.data));
    }
  }
}
