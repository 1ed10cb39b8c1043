rules_version = '2';

// A client writes only documents under its own users/{userId}. Shared documents are written by
// Cloud Functions, which bypass these rules. A path with no rule here, such as jobs, is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(workspaceId) {
      return /databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid);
    }

    function isMember(workspaceId) {
      return request.auth != null && exists(getMembershipPath(workspaceId));
    }

    function isAdmin(workspaceId) {
      return isMember(workspaceId) && get(getMembershipPath(workspaceId)).data.role == 'admin';
    }

    // `email` is stored in lower case.
    function hasVerifiedEmail(email) {
      return request.auth != null
        && request.auth.token.get('email_verified', false) == true
        && request.auth.token.email.lower() == email;
    }

    function hasExactKeys(value, keys) {
      return value is map && value.keys().hasAll(keys) && value.keys().hasOnly(keys);
    }

    // True for a non-blank string of at most `maxLength` code units. trim() keeps Unicode spaces.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && !value.matches('[\\s\\p{Z}]*');
    }

    // At most 60 code points, as the app's schemas count them; size() counts UTF-16 code units.
    function isName(value) {
      return isText(value, 120) && value.matches('(?s).{1,60}');
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    // The keys that an update adds, changes or removes.
    function getAffectedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /users/{userId} {
      function isAvatarUrl(value) {
        return value == null || (isText(value, 20000) && value.matches('(https://|data:image/).+'));
      }

      // Only affected keys are validated, so a server-written value never blocks another edit.
      function isValidProfileUpdate(profile) {
        let keys = getAffectedKeys();
        return keys.hasOnly(['display_name', 'avatar_url', 'time_zone'])
          && (!('display_name' in keys) || isName(profile.display_name))
          && (!('avatar_url' in keys) || isAvatarUrl(profile.avatar_url))
          && (!('time_zone' in keys) || isText(profile.time_zone, 64));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidProfileUpdate(request.resource.data);

      match /prefs/{type} {
        function isValidPref(pref) {
          return hasExactKeys(pref, ['user_id', 'type', 'enabled'])
            && pref.user_id == userId
            && pref.type == type
            && pref.type in ['assigned', 'commented', 'moved', 'due_soon', 'invited']
            && pref.enabled is bool;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidPref(request.resource.data);
      }

      match /push_tokens/{pushTokenId} {
        function isValidPushToken(pushToken) {
          return hasExactKeys(pushToken, ['user_id', 'token', 'platform', 'updated_at'])
            && pushToken.user_id == userId
            && isText(pushToken.token, 4096)
            && isText(pushToken.platform, 20)
            && pushToken.updated_at == request.time;
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidPushToken(request.resource.data);
      }

      match /views/{viewId} {
        function isValidDueFilter(due) {
          return due == null || (due is map && due.keys().hasOnly(['kind', 'from', 'to']));
        }

        function isValidFilter(filter) {
          let keys = ['assignee_ids', 'label_ids', 'category_ids', 'priorities', 'due'];
          return hasExactKeys(filter, keys)
            && isList(filter.assignee_ids, 501)
            && isList(filter.label_ids, 501)
            && isList(filter.category_ids, 501)
            && isList(filter.priorities, 4)
            && isValidDueFilter(filter.due);
        }

        function isValidView(view) {
          let keys = ['id', 'user_id', 'workspace_id', 'project_id', 'name', 'filter'];
          return hasExactKeys(view, keys)
            && view.id == viewId
            && view.user_id == userId
            && isText(view.workspace_id, 128)
            && isText(view.project_id, 128)
            && isName(view.name)
            && isValidFilter(view.filter);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidView(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && getAffectedKeys().hasOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /receipts/{commandId} {
        allow read: if isUser(userId);
      }

      match /state/{stateId} {
        allow read: if isUser(userId);
      }
    }

    match /invitations/{invitationId} {
      function isPendingForUser() {
        return hasVerifiedEmail(resource.data.email) && resource.data.status == 'pending';
      }

      allow read: if isAdmin(resource.data.workspace_id);
      allow get: if isPendingForUser() && request.time < resource.data.expires_at;
      // A query cannot filter by request.time, so expireInvitations changes `status` at expires_at.
      allow list: if isPendingForUser();
    }

    match /workspaces/{workspaceId} {
      allow get: if isMember(workspaceId);

      match /{collectionId}/{documentId} {
        allow read: if collectionId in ['members', 'labels', 'categories', 'projects']
          && isMember(workspaceId);
      }

      match /projects/{projectId}/{collectionId}/{documentId} {
        allow read: if collectionId in [
            'columns', 'tasks', 'subtasks', 'checklist_items', 'comments',
            'attachments', 'plans', 'time_entries', 'time_totals', 'activity'
          ]
          && isMember(workspaceId);
      }
    }

    // A collection-group query has no parent path, so it must filter on the field checked here.

    match /{parentPath=**}/members/{documentId} {
      allow list: if isUser(resource.data.user_id);
    }

    match /{parentPath=**}/columns/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/tasks/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/subtasks/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/checklist_items/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/comments/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/attachments/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/plans/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/time_entries/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/time_totals/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }

    match /{parentPath=**}/activity/{documentId} {
      allow list: if isMember(resource.data.workspace_id);
    }
  }
}
