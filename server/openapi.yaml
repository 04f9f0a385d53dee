openapi: 3.0.3
info:
  title: Roampost API
  version: 1.0.0
  description: Routes are relative to the server's PUBLIC_URL. See docs/api.md.
paths:
  /auth:
    post:
      operationId: signIn
      description: Redeems an owner, co-author, sign-in, device or recovery code.
        Each works once.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - earlierToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /comments/{commentId}:
    put:
      operationId: createComment
      description: A repeat changes nothing. A deleted comment or step answers 404.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteComment
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /device-codes:
    post:
      operationId: createDeviceCode
      tags:
      - device-codes
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices:
    get:
      operationId: listDevices
      tags:
      - devices
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices/{deviceId}:
    delete:
      operationId: revokeDevice
      description: Ends the device's token and the unused codes that it created.
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /email-subscription:
    get:
      operationId: getEmailSubscription
      description: '`email` is null without a subscription.'
      tags:
      - email-subscription
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailSubscription'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: saveEmailSubscription
      description: Sends a confirmation mail unless `email` is confirmed. Answers
        403 without EMAIL_URL.
      tags:
      - email-subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubscribeRequest'
        required: true
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailSubscription'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteEmailSubscription
      tags:
      - email-subscription
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /follow:
    post:
      operationId: followTrip
      description: An unknown `shareToken` answers 404, and a revoked one 410.
      tags:
      - follow
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowRequest'
        required: true
      security:
      - earlierToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowerSession'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /followers/{followerId}:
    delete:
      operationId: removeFollower
      parameters:
      - in: path
        name: followerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - followers
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Answers 503 while the database is unavailable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: createMedia
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MediaCreateRequest'
        required: true
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaUpload'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{mediaId}:
    patch:
      operationId: updateMedia
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMediaUpdateRequest'
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMedia
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{mediaId}/{variant}:
    get:
      operationId: getMediaFile
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: variant
        schema:
          type: string
          enum:
          - icon
          - original
          - playback
          - preview
          - thumbnail
        required: true
      tags:
      - media
      security:
      - credential: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{mediaId}/upload:
    patch:
      operationId: uploadChunk
      parameters:
      - in: header
        name: Tus-Resumable
        schema:
          type: string
          enum:
          - 1.0.0
        required: true
      - in: header
        name: Upload-Offset
        schema:
          type: integer
        required: true
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/offset+octet-stream:
            schema:
              type: string
              format: binary
      security:
      - credential: []
      responses:
        '204':
          headers:
            Upload-Offset:
              schema:
                type: integer
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page'
      tags:
      - notifications
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /push-token:
    put:
      operationId: setPushToken
      tags:
      - push-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deletePushToken
      tags:
      - push-token
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recovery-code:
    post:
      operationId: createRecoveryCode
      description: Replaces the caller's recovery code.
      tags:
      - recovery-code
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCode'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /server-status:
    get:
      operationId: getServerStatus
      tags:
      - server-status
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerStatus'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /session:
    delete:
      operationId: signOut
      tags:
      - session
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shared-trip:
    get:
      operationId: getSharedTrip
      description: The trip that a share token or follower token belongs to.
      tags:
      - shared-trip
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /steps/{stepId}:
    put:
      operationId: createStep
      description: A repeat changes nothing. A deleted step answers 404.
      parameters:
      - in: path
        name: stepId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepCreateRequest'
        required: true
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Step'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateStep
      description: Answers 409 when the stored text is neither `previousText` nor
        `text`.
      parameters:
      - in: path
        name: stepId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStepUpdateRequest'
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Step'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteStep
      parameters:
      - in: path
        name: stepId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /steps/{stepId}/views:
    post:
      operationId: recordView
      parameters:
      - in: path
        name: stepId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - steps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepViewRequest'
        required: true
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /t/{shareToken}/media/{mediaId}/{variant}:
    get:
      operationId: getSharedMediaFile
      description: For `<img>`, `<video>`, link previews and mail, which cannot send
        an Authorization header.
      parameters:
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: shareToken
        schema:
          type: string
        required: true
      - in: path
        name: variant
        schema:
          type: string
          enum:
          - icon
          - original
          - playback
          - preview
          - thumbnail
        required: true
      tags:
      - t
      security:
      - {}
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips:
    get:
      operationId: listTrips
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}:
    put:
      operationId: createTrip
      description: A repeat changes nothing. A deleted trip answers 404.
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripCreateRequest'
        required: true
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateTrip
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTripUpdateRequest'
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTrip
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/authors:
    get:
      operationId: listAuthors
      description: The owner, then the current co-authors.
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TripAuthor'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/authors/{userId}:
    delete:
      operationId: removeAuthor
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/invites:
    post:
      operationId: createInvite
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/media-manifest:
    get:
      operationId: getMediaManifest
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MediaManifestEntry'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/share-link:
    get:
      operationId: getShareLink
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createShareLink
      description: Revokes the current link, if there is one.
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareLink'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: revokeShareLink
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '204':
          description: No response body
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/stats:
    get:
      operationId: getStats
      parameters:
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stats'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trips/{tripId}/sync:
    get:
      operationId: syncTrip
      description: Changes after revision `since`. Repeat with `since=revision` while
        `hasMore`.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
      - in: path
        name: tripId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{userId}/sign-in-codes:
    post:
      operationId: createSignInCode
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - credential: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        default:
          description: An error. docs/api.md lists the status of each code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AuthorKind:
      enum:
      - user
      - follower
      type: string
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        authorKind:
          $ref: '#/components/schemas/AuthorKind'
        authorRef:
          type: string
          format: uuid
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        revision:
          type: integer
      required:
      - authorKind
      - authorName
      - authorRef
      - createdAt
      - id
      - revision
      - stepId
      - text
    CommentCreateRequest:
      type: object
      properties:
        stepId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - stepId
      - text
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastSeenAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastSeenAt
      - name
    EmailSubscription:
      type: object
      properties:
        email:
          type: string
          nullable: true
        isConfirmed:
          type: boolean
      required:
      - email
      - isConfirmed
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - validation_error
      - invalid_code
      - limit_exceeded
      - invalid_token
      - permission_denied
      - not_found
      - offset_mismatch
      - edit_conflict
      - link_revoked
      - payload_too_large
      - rate_limited
      - checksum_mismatch
      - server_error
      - storage_full
      type: string
    FailureCode:
      enum:
      - unsupported_type
      - corrupt_file
      - too_large
      - too_long
      type: string
    FollowRequest:
      type: object
      properties:
        shareToken:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 40
        requestId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - name
      - shareToken
    Follower:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        joinedAt:
          type: string
          format: date-time
        lastSeenAt:
          type: string
          format: date-time
      required:
      - id
      - joinedAt
      - lastSeenAt
      - name
    FollowerSession:
      type: object
      properties:
        followerToken:
          type: string
        followerId:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
      required:
      - followerId
      - followerToken
      - tripId
    Health:
      type: object
      properties:
        version:
          type: string
        epoch:
          type: string
          format: uuid
        tileUrl:
          type: string
        tileAttribution:
          type: string
        emailEnabled:
          type: boolean
      required:
      - emailEnabled
      - epoch
      - tileAttribution
      - tileUrl
      - version
    IssuedCode:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    MarkReadRequest:
      type: object
      properties:
        notificationIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - notificationIds
    Media:
      type: object
      description: A medium inside a step. Only authors get `assetId`, `byteSize`
        and `failureCode`.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        durationSec:
          type: number
          format: double
          nullable: true
        takenAt:
          type: string
          format: date-time
          nullable: true
        order:
          type: integer
        dominantColor:
          type: string
          nullable: true
        processingState:
          $ref: '#/components/schemas/ProcessingState'
        assetId:
          type: string
          nullable: true
        byteSize:
          type: integer
        failureCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/FailureCode'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - dominantColor
      - durationSec
      - height
      - id
      - kind
      - order
      - processingState
      - takenAt
      - width
    MediaCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        byteSize:
          type: integer
          minimum: 1
        sha256:
          type: string
          minLength: 1
          pattern: ^[0-9a-fA-F]{64}$
        takenAt:
          type: string
          format: date-time
          nullable: true
        assetId:
          type: string
          nullable: true
          maxLength: 512
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - byteSize
      - id
      - kind
      - order
      - sha256
      - stepId
    MediaKind:
      enum:
      - photo
      - video
      type: string
    MediaManifestEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MediaKind'
        variant:
          $ref: '#/components/schemas/Variant'
        byteSize:
          type: integer
        mimeType:
          type: string
        otherRenditions:
          type: array
          items:
            $ref: '#/components/schemas/Rendition'
          description: Every rendition except `variant`, for reading offline.
      required:
      - byteSize
      - id
      - kind
      - mimeType
      - otherRenditions
      - stepId
      - variant
    MediaUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        uploadOffset:
          type: integer
      required:
      - id
      - uploadOffset
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        tripId:
          type: string
          format: uuid
        stepId:
          type: string
          format: uuid
        commentId:
          type: string
          format: uuid
          nullable: true
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
        actorName:
          type: string
        tripTitle:
          type: string
        placeName:
          type: string
          nullable: true
        commentText:
          type: string
          nullable: true
        coverMediaId:
          type: string
          format: uuid
          nullable: true
      required:
      - actorName
      - commentId
      - commentText
      - coverMediaId
      - createdAt
      - id
      - placeName
      - read
      - stepId
      - tripId
      - tripTitle
      - type
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        unreadCount:
          type: integer
        next:
          type: string
          format: uuid
          nullable: true
      required:
      - next
      - results
      - unreadCount
    NotificationType:
      enum:
      - new_step
      - new_comment
      type: string
    NullEnum:
      enum:
      - null
    PatchedMediaUpdateRequest:
      type: object
      properties:
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
    PatchedProfileUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedStepUpdateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        placeName:
          type: string
          nullable: true
          maxLength: 120
        takenAt:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 1080
          minimum: -1080
        text:
          type: string
          maxLength: 5000
        previousText:
          type: string
          maxLength: 5000
    PatchedTripUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          nullable: true
          maxLength: 2000
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
    ProcessingState:
      enum:
      - uploading
      - processing
      - ready
      - failed
      type: string
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        hasRecoveryCode:
          type: boolean
          readOnly: true
      required:
      - hasRecoveryCode
      - id
      - name
      - role
    PushTokenRequest:
      type: object
      properties:
        pushToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - pushToken
    RecoveryCode:
      type: object
      properties:
        code:
          type: string
      required:
      - code
    Rendition:
      type: object
      properties:
        variant:
          $ref: '#/components/schemas/Variant'
        byteSize:
          type: integer
      required:
      - byteSize
      - variant
    Role:
      enum:
      - owner
      - coauthor
      type: string
    ServerStatus:
      type: object
      properties:
        version:
          type: string
        freeBytes:
          type: integer
        totalBytes:
          type: integer
        lastBackupAt:
          type: string
          format: date-time
          nullable: true
      required:
      - freeBytes
      - lastBackupAt
      - totalBytes
      - version
    Session:
      type: object
      properties:
        sessionToken:
          type: string
        userId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        name:
          type: string
      required:
      - name
      - role
      - sessionToken
      - userId
    ShareLink:
      type: object
      description: Both fields are null while the link is revoked.
      properties:
        shareToken:
          type: string
          nullable: true
        url:
          type: string
          nullable: true
      required:
      - shareToken
      - url
    SignInRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          maxLength: 40
        deviceName:
          type: string
          minLength: 1
          maxLength: 100
        requestId:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
      - deviceName
    Stats:
      type: object
      properties:
        followers:
          type: array
          items:
            $ref: '#/components/schemas/Follower'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepStats'
      required:
      - followers
      - steps
    Step:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        placeName:
          type: string
          nullable: true
        takenAt:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
        text:
          type: string
        stopId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        revision:
          type: integer
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
      required:
      - authorId
      - createdAt
      - id
      - lat
      - lon
      - media
      - placeName
      - revision
      - stopId
      - takenAt
      - text
      - tripId
      - utcOffsetMinutes
    StepCreateRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        placeName:
          type: string
          nullable: true
          maxLength: 120
        takenAt:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 1080
          minimum: -1080
        text:
          type: string
          maxLength: 5000
        tripId:
          type: string
          format: uuid
        expectedMediaCount:
          type: integer
          maximum: 30
          minimum: 0
      required:
      - lat
      - lon
      - takenAt
      - tripId
      - utcOffsetMinutes
    StepStats:
      type: object
      properties:
        stepId:
          type: string
          format: uuid
        viewCount:
          type: integer
      required:
      - stepId
      - viewCount
    StepViewRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 100
        day:
          type: string
          format: date
      required:
      - day
      - deviceId
    SubscribeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SyncPage:
      type: object
      properties:
        epoch:
          type: string
          format: uuid
        revision:
          type: integer
        hasMore:
          type: boolean
        trip:
          $ref: '#/components/schemas/Trip'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
        deletedStepIds:
          type: array
          items:
            type: string
            format: uuid
        comments:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        deletedCommentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - comments
      - deletedCommentIds
      - deletedStepIds
      - epoch
      - hasMore
      - revision
      - steps
      - trip
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        ownerId:
          type: string
          format: uuid
        authors:
          type: array
          items:
            $ref: '#/components/schemas/TripAuthor'
          readOnly: true
        stepCount:
          type: integer
        stopCount:
          type: integer
        distanceKm:
          type: number
          format: double
        coverMediaId:
          type: string
          format: uuid
          nullable: true
        coverColor:
          type: string
          nullable: true
        revision:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - authors
      - coverColor
      - coverMediaId
      - createdAt
      - description
      - distanceKm
      - endDate
      - id
      - ownerId
      - revision
      - startDate
      - stepCount
      - stopCount
      - title
      - updatedAt
    TripAuthor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        isActive:
          type: boolean
      required:
      - id
      - isActive
      - name
    TripCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          nullable: true
          maxLength: 2000
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
      required:
      - startDate
      - title
    Variant:
      enum:
      - icon
      - thumbnail
      - preview
      - playback
      - original
      type: string
  securitySchemes:
    credential:
      type: apiKey
      in: header
      name: Authorization
      description: '`Bearer <sessionToken | followerToken>` or `Share <shareToken>`'
    earlierToken:
      type: http
      scheme: bearer
      description: The caller's earlier token, valid or not, to stay the same person
