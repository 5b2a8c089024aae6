rules_version = '2';

// Clients reach two documents, both their own. Everything else (prices, codes, states,
// contacts) matches no rule, so only the server can read or write it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    function isAddress(address) {
      return address is map
        && address.keys().hasOnly(['name', 'street', 'number', 'town', 'postcode', 'country'])
        && isText(address.name, 1, 100)
        && isText(address.street, 0, 100)
        && isText(address.number, 1, 20)
        && isText(address.town, 1, 100)
        && address.postcode.matches('[0-9]{5}')
        && address.country == 'SK';
    }

    function isProfile(profile) {
      return profile.keys().hasOnly(['name', 'defaultSenderAddress', 'codIban'])
        && isText(profile.get('name', ''), 0, 100)
        && isText(profile.get('codIban', ''), 0, 34)
        && (!('defaultSenderAddress' in profile) || isAddress(profile.defaultSenderAddress));
    }

    function isPrefs(prefs) {
      return prefs.keys().hasOnly(['statusChange', 'storageEnd', 'nearby', 'delivery'])
        && prefs.values().hasOnly([true, false]);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isProfile(request.resource.data);
    }

    match /notificationPrefs/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isPrefs(request.resource.data);
    }
  }
}
