rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A token outlives its account by up to an hour.
    function isMember(uid) {
      return isUser(uid)
        && !get(/databases/$(database)/documents/users/$(uid)).data.get('deleted', false);
    }

    function isText(value, most) {
      return value is string && value.size() <= most;
    }

    match /users/{uid} {
      function isProfile(data) {
        return isText(data.displayName, 40)
          && data.displayName.size() >= 2
          && data.displayName.matches('[^\\p{Z}\\p{Cc}]+( [^\\p{Z}\\p{Cc}]+)*')
          && isText(data.bio, 500)
          && data.county in ['AB', 'AC', 'BD', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'K',
                             'M', 'N', 'O', 'S', 'T', 'U', 'W', 'X', 'Y', 'Z'];
      }

      function arePaymentMethods(methods) {
        return methods is list && methods.size() <= 4
          && methods.hasOnly(['swish', 'bank_transfer', 'card_on_pickup', 'cash_on_pickup']);
      }

      function isSettings(data) {
        let wanted = data.get('notifications', {});
        return data.keys().hasOnly(['language', 'pushToken', 'notifications', 'paymentMethods'])
          && data.get('language', 'sv') in ['sv', 'en']
          && (data.get('pushToken', null) == null || isText(data.pushToken, 4096))
          && wanted.keys().hasOnly(['reminder', 'outbid', 'won', 'sold', 'order', 'mail'])
          && wanted.values().hasOnly([true, false])
          && arePaymentMethods(data.get('paymentMethods', []));
      }

      function isPayment(data) {
        return data.keys().hasOnly(['swishNumber', 'bankAccount'])
          && data.get('swishNumber', '').matches('([+][0-9]{7,15})?')
          && data.get('bankAccount', '').matches('([0-9]{4,5} [0-9]{1,15})?');
      }

      function isAddress(data) {
        return data.keys().hasOnly(['name', 'street', 'postalCode', 'city', 'phone'])
          && isText(data.name, 80) && isText(data.street, 80) && isText(data.city, 80)
          && isText(data.postalCode, 6) && isText(data.phone, 16);
      }

      allow get: if true;
      allow update: if isMember(uid)
        && request.resource.data.diff(resource.data).affectedKeys()
             .hasOnly(['displayName', 'county', 'bio'])
        && isProfile(request.resource.data);

      match /private/{name} {
        allow read: if isUser(uid);
        allow delete: if isUser(uid) && name in ['settings', 'payment', 'address'];
        allow create, update: if isMember(uid) && (
          (name == 'settings' && isSettings(request.resource.data))
          || (name == 'payment' && isPayment(request.resource.data))
          || (name == 'address' && isAddress(request.resource.data)));
      }

      match /watches/{listingId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isMember(uid)
          && request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys()
               .hasOnly(['userId', 'listingId', 'createdAt'])
          && request.resource.data.userId == uid
          && request.resource.data.listingId == listingId
          && request.resource.data.createdAt == request.time;
      }

      match /standings/{listingId} {
        allow read: if isUser(uid);
      }

      match /receipts/{requestId} {
        allow read: if isUser(uid);
      }
    }

    match /listings/{listingId} {
      allow read: if true;

      match /bids/{bidId} {
        allow read: if true;
      }
    }

    match /orders/{orderId} {
      allow read: if isUser(resource.data.buyerId) || isUser(resource.data.sellerId);
    }

    match /feedback/{feedbackId} {
      allow read: if resource.data.status == 'visible';
    }

    match /withdrawalRequests/{feedbackId} {
      allow read: if isUser(resource.data.requesterId) || isUser(resource.data.giverId);
    }
  }
}
