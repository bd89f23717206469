openapi: 3.0.3
info:
  title: Tolka API
  version: 1.0.0
paths:
  /auth/request-code:
    post:
      operationId: auth_request_code_create
      description: Mail a sign-in code. The response is the same whether or not an
        account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke this device's token and close its WebSocket connections.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Exchange a sign-in code for this device's bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions:
    post:
      operationId: listen_sessions_create
      description: Start a session that translates into the home language. A repeated
        id returns the first session.
      tags:
      - listen-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListenStartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenSession'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions/{id}:
    get:
      operationId: listen_sessions_retrieve
      description: Return the summary card.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listen-sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenSession'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions/{id}/chunks:
    post:
      operationId: listen_sessions_chunks_create
      description: |-
        Transcribe and translate a chunk, also after the session was saved. Idempotent by `number`.

        Retry after `engine_unavailable` or `rate_limited`. An offset of 3 hours gives `listen_limit_reached`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listen-sessions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ListenChunkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenChunk'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions/{id}/gaps:
    post:
      operationId: listen_sessions_gaps_create
      description: Record that capture was interrupted. Idempotent by `number`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listen-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListenGapRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenChunk'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions/{id}/stop:
    post:
      operationId: listen_sessions_stop_create
      description: |-
        Save the session and write its final summary in the background. Idempotent.

        A session without any speech is not saved, and keeps the state `active`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listen-sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenSession'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /listen-sessions/{id}/summary:
    post:
      operationId: listen_sessions_summary_create
      description: Summarize, in the background, the speech uploaded since the last
        summary.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listen-sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListenSession'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /messages/{message_id}/translate:
    post:
      operationId: translateMessageAgain
      description: Retries a failed translation into the caller's language. Any other
        translation is left as it is.
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /messages/lookup:
    post:
      operationId: lookUpMessages
      description: Refetches messages of any of the caller's rooms, such as those
        still pending. Other ids are omitted.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageLookupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /profile:
    get:
      operationId: profile_retrieve
      description: The signed-in user's profile. Deleting it deletes the account and
        all its data.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: profile_partial_update
      description: The signed-in user's profile. Deleting it deletes the account and
        all its data.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: profile_destroy
      description: The signed-in user's profile. Deleting it deletes the account and
        all its data.
      tags:
      - profile
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms:
    get:
      operationId: listRooms
      description: All of the caller's rooms, most recently active first.
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    post:
      operationId: createRoom
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRoomRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}:
    get:
      operationId: getRoom
      description: Every endpoint of a room gives a non-member `not_a_member`, also
        when the room was deleted.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteRoom
      description: Owner only.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/join-code:
    post:
      operationId: replaceJoinCode
      description: Owner only. The previous code stops working.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/leave:
    post:
      operationId: leaveRoom
      description: The owner gets `owner_cannot_leave`.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/members:
    get:
      operationId: listMembers
      description: The owner first, then the others by name.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/members/{user_id}:
    delete:
      operationId: removeMember
      description: Owner only. The removed user cannot join again until the owner
        allows it.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/messages:
    get:
      operationId: listMessages
      description: Up to 50 messages, by default the newest. Starts each missing translation
        into the caller's language.
      parameters:
      - in: query
        name: after
        schema:
          type: string
          format: uuid
        description: Start after this message id. Overrides the others.
      - in: query
        name: before
        schema:
          type: string
          format: uuid
        description: End before this message id.
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: unread
        schema:
          type: boolean
        description: Start after the read position. Overrides `before`.
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/owner:
    put:
      operationId: transferOwnership
      description: Owner only. The caller stays a member.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferOwnershipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/read:
    post:
      operationId: markRead
      description: Moves the read position forward to `messageId`. Neither fetching
        nor sending moves it.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/removed-members:
    get:
      operationId: listRemovedMembers
      description: Owner only.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RemovedMember'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/{room_id}/removed-members/{user_id}:
    delete:
      operationId: allowRejoin
      description: Owner only. Lets the removed user join with the room's code again.
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rooms/join:
    post:
      operationId: joinRoom
      description: 'Idempotent. Errors: `room_not_found`, `room_full`, `removed_from_room`,
        `rate_limited`.'
      tags:
      - rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRoomRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /scans:
    post:
      operationId: scans_create
      description: Store a photo, then recognize and translate its text in the background.
      tags:
      - scans
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ScanUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoScan'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /scans/{id}:
    get:
      operationId: scans_retrieve
      description: Return the results so far. Poll while `status` is `recognizing`
        or `translating`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoScan'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /scans/{id}/image:
    get:
      operationId: scans_image_retrieve
      description: Return the upright image, to which the boxes refer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /scans/{id}/language:
    post:
      operationId: scans_language_create
      description: Name or correct the photo's language, and process the photo again.
        Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanLanguageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoScan'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /scans/{id}/retry:
    post:
      operationId: scans_retry_create
      description: Continue a failed scan from its first untranslated block. Any other
        scan is left unchanged.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoScan'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sessions:
    get:
      operationId: sessions_list
      description: The user's saved sessions, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSessionList'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sessions/{id}:
    get:
      operationId: sessions_retrieve
      description: The user's saved sessions, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionDetail'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: sessions_partial_update
      description: The user's saved sessions, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSessionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: sessions_destroy
      description: The user's saved sessions, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sessions/{id}/save:
    post:
      operationId: sessions_save_create
      description: Keep the session in History. Idempotent.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /transcriptions:
    post:
      operationId: transcriptions_create
      description: Transcribe dictation or a voice command. Nothing is stored.
      tags:
      - transcriptions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TranscriptionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcription'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /utterances:
    post:
      operationId: utterances_create
      description: Translate one typed or spoken turn. The clip is not stored.
      tags:
      - utterances
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TurnRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TurnRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TurnResult'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ws:
    post:
      operationId: exchangeEvents
      description: |-
        Describes the WebSocket at this path. Open it with the bearer header; a POST always fails.

        A frame is one JSON event. Each client event gets exactly one reply, in order. The other server events are
        pushes, which can be lost, repeated or reordered.

        Heartbeat: send `heartbeat` on connect, then at least every 30 seconds, and reconnect when no reply comes.
        Compare `heartbeat_ack` with the cached rooms, and refetch pending translations with POST /messages/lookup.

        Resume: on a sequence gap, or when `lastSequence` is ahead, call GET /rooms/{room_id}/messages with `after`
        set to the last contiguous message id, until `hasMore` is false.

        Close codes: 4401, the token is missing or revoked, so do not reconnect; 4408, no frame for 90 seconds.
        Reconnect after any code but 4401.
      tags:
      - ws
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientEventRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerEvent'
          description: ''
        default:
          description: The request failed
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AckEvent:
      type: object
      description: The message is stored.
      properties:
        type:
          type: string
        clientId:
          type: string
        message:
          $ref: '#/components/schemas/Message'
      required:
      - clientId
      - message
      - type
    ClientEventRequest:
      oneOf:
      - $ref: '#/components/schemas/SendEventRequest'
      - $ref: '#/components/schemas/HeartbeatEventRequest'
      discriminator:
        propertyName: type
        mapping:
          send: '#/components/schemas/SendEventRequest'
          heartbeat: '#/components/schemas/HeartbeatEventRequest'
    CreateRoomRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    ErrorCode:
      type: string
      enum:
      - audio_too_long
      - audio_unreadable
      - email_domain_not_allowed
      - email_not_sent
      - engine_unavailable
      - image_too_large
      - image_unreadable
      - image_unsupported
      - invalid_code
      - invalid_request
      - listen_limit_reached
      - no_speech
      - not_a_member
      - not_authenticated
      - not_found
      - owner_cannot_leave
      - permission_denied
      - rate_limited
      - removed_from_room
      - request_too_large
      - room_full
      - room_not_found
      - same_language
      - server_error
      - service_unavailable
      - translation_failed
    ErrorEvent:
      type: object
      description: |-
        A frame was refused, and the socket stays open.

        A send can succeed later after `rate_limited` or `service_unavailable`,
        but not after `invalid_request` or `not_a_member`.
      properties:
        type:
          type: string
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
        clientId:
          type: string
          nullable: true
      required:
      - clientId
      - code
      - detail
      - type
    HeartbeatAckEvent:
      type: object
      description: Lists all of the caller's rooms, so a cached room that is absent
        was left, removed or deleted.
      properties:
        type:
          type: string
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomPosition'
      required:
      - rooms
      - type
    HeartbeatEventRequest:
      type: object
      description: Answered by `heartbeat_ack` or `error`. Send one on connect, then
        at least every 30 seconds.
      properties:
        type:
          type: string
          minLength: 1
      required:
      - type
    ImageEdge:
      enum:
      - top
      - right
      - bottom
      - left
      type: string
    JoinRoomRequest:
      type: object
      properties:
        joinCode:
          type: string
          minLength: 1
          description: Case and separators are ignored.
          maxLength: 32
      required:
      - joinCode
    LangCode:
      enum:
      - en
      - nl
      - vi
      - fr
      - de
      - es
      - pt
      - zh
      - ja
      - ko
      - th
      - id
      - pl
      - ro
      - uk
      - hu
      - ru
      - bg
      - lv
      - tr
      - it
      - ca
      - hy
      type: string
    LanguageUncertainTurn:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/LanguageUncertainTurnStatus'
        sourceText:
          type: string
        candidateLangs:
          type: array
          items:
            $ref: '#/components/schemas/LangCode'
      required:
      - candidateLangs
      - sourceText
      - status
    LanguageUncertainTurnStatus:
      enum:
      - language_uncertain
      type: string
    ListenChunk:
      type: object
      properties:
        number:
          type: integer
          maximum: 50000
          minimum: 0
          description: Ascending. Audio chunks and gaps share one sequence.
        offsetMs:
          type: integer
          minimum: 0
          description: Position in the recording.
        durationMs:
          type: integer
          minimum: 0
        status:
          allOf:
          - $ref: '#/components/schemas/ListenChunkStatus'
          readOnly: true
          description: '`translated` and `untranslated` have an utterance; the latter
            repeats the original as its translation. `untranscribed` and `interrupted`
            are gaps to mark. `silent` held no speech and is not shown.'
        utterance:
          allOf:
          - $ref: '#/components/schemas/Utterance'
          readOnly: true
          nullable: true
      required:
      - durationMs
      - number
      - offsetMs
      - status
      - utterance
    ListenChunkRequest:
      type: object
      properties:
        number:
          type: integer
          maximum: 50000
          minimum: 0
          description: Ascending. Audio chunks and gaps share one sequence.
        offsetMs:
          type: integer
          minimum: 0
          description: Position in the recording.
        durationMs:
          type: integer
          minimum: 0
        audio:
          type: string
          format: binary
          writeOnly: true
      required:
      - audio
      - durationMs
      - number
      - offsetMs
    ListenChunkStatus:
      enum:
      - translated
      - untranslated
      - silent
      - untranscribed
      - interrupted
      type: string
    ListenGapRequest:
      type: object
      properties:
        number:
          type: integer
          maximum: 50000
          minimum: 0
          description: Ascending. Audio chunks and gaps share one sequence.
        offsetMs:
          type: integer
          minimum: 0
          description: Position in the recording.
        durationMs:
          type: integer
          minimum: 0
      required:
      - durationMs
      - number
      - offsetMs
    ListenSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/SessionState'
        sourceLang:
          $ref: '#/components/schemas/LangCode'
        targetLang:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          description: The user's home language when the session started.
        summaryStatus:
          allOf:
          - $ref: '#/components/schemas/SummaryStatus'
          description: Poll while `pending`. After `failed`, the next refresh covers
            the same speech.
        latestSummary:
          allOf:
          - $ref: '#/components/schemas/SummaryChunk'
          nullable: true
        overview:
          type: string
          nullable: true
      required:
      - id
      - latestSummary
      - overview
      - sourceLang
      - state
      - summaryStatus
      - targetLang
    ListenStartRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client.
        sourceLang:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          description: The speaker's language. It may be the home language.
      required:
      - id
      - sourceLang
    MarkReadRequest:
      type: object
      properties:
        messageId:
          type: string
          format: uuid
      required:
      - messageId
    Member:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/MemberRole'
        language:
          $ref: '#/components/schemas/LangCode'
        joinedAt:
          type: string
          format: date-time
      required:
      - displayName
      - joinedAt
      - language
      - role
      - userId
    MemberRemovedEvent:
      type: object
      description: The caller was removed from the room, or left it. The other members
        get `room_changed`.
      properties:
        type:
          type: string
        roomId:
          type: string
          format: uuid
      required:
      - roomId
      - type
    MemberRole:
      enum:
      - owner
      - member
      type: string
    Message:
      type: object
      description: A message as the caller reads it. With a null `senderId` it is
        a tombstone, which the app does not show.
      properties:
        id:
          type: string
          format: uuid
        roomId:
          type: string
          format: uuid
        sequence:
          type: integer
          description: 'Position in the room: 1, 2, 3 and so on, with no gaps.'
        senderId:
          type: string
          format: uuid
          nullable: true
        senderName:
          type: string
          nullable: true
        clientId:
          type: string
          nullable: true
          description: Unique per room and sender.
        text:
          type: string
        sourceLang:
          $ref: '#/components/schemas/LangCode'
        translations:
          type: object
          additionalProperties:
            type: string
          description: Text by LangCode. Holds the caller's language once it is translated.
        translationStatus:
          allOf:
          - $ref: '#/components/schemas/TranslationStatus'
          nullable: true
          description: Null when the caller needs no translation. `translated` is
            final.
        idiomNote:
          type: string
          nullable: true
          description: In the caller's language.
        sentAt:
          type: string
          format: date-time
      required:
      - clientId
      - id
      - idiomNote
      - roomId
      - senderId
      - senderName
      - sentAt
      - sequence
      - sourceLang
      - text
      - translationStatus
      - translations
    MessageLookupRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - ids
    MessagePage:
      type: object
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Contiguous, oldest first.
        hasMore:
          type: boolean
          description: 'With `after` or `unread`: newer messages exist. Otherwise:
            older messages exist.'
        historyVersion:
          type: integer
      required:
      - hasMore
      - historyVersion
      - messages
    PaginatedSessionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        nextCursor:
          type: string
          nullable: true
      required:
      - results
      - nextCursor
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          description: Empty until the profile is set up.
          maxLength: 40
        homeLanguage:
          $ref: '#/components/schemas/LangCode'
        audioMode:
          type: boolean
        speechRate:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        voiceId:
          type: string
          description: Empty for the default voice.
          maxLength: 255
    PatchedSessionRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
    PhotoBlock:
      type: object
      description: A heading, paragraph or table row. Its box is in pixels of the
        upright image, before rotation by `angle`.
      properties:
        text:
          type: string
        translated:
          type: string
          nullable: true
          description: Null until the block is translated.
        idiomNote:
          type: string
          nullable: true
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        w:
          type: number
          format: double
        h:
          type: number
          format: double
        angle:
          type: number
          format: double
          description: Degrees clockwise about the centre of the box.
        lineCount:
          type: integer
        backgroundColor:
          type: string
          description: 'Has the form #rrggbb.'
      required:
      - angle
      - backgroundColor
      - h
      - idiomNote
      - lineCount
      - text
      - translated
      - w
      - x
      - y
    PhotoScan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ScanStatus'
        errorCode:
          allOf:
          - $ref: '#/components/schemas/ErrorCode'
          nullable: true
          description: The cause when `status` is `failed`.
        sourceLang:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          nullable: true
        targetLang:
          $ref: '#/components/schemas/LangCode'
        candidateLangs:
          type: array
          items:
            $ref: '#/components/schemas/LangCode'
        imageUri:
          type: string
          readOnly: true
          description: The API path of the upright image.
        imageWidth:
          type: integer
        imageHeight:
          type: integer
        rotationDegrees:
          type: integer
          description: The clockwise rotation from the uploaded image to the upright
            image.
        isDark:
          type: boolean
        cutOffEdges:
          type: array
          items:
            $ref: '#/components/schemas/ImageEdge'
          description: The edges of the uploaded image that cut off text.
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/PhotoBlock'
          description: In reading order.
      required:
      - blocks
      - candidateLangs
      - cutOffEdges
      - errorCode
      - id
      - imageHeight
      - imageUri
      - imageWidth
      - isDark
      - rotationDegrees
      - sessionId
      - sourceLang
      - status
      - targetLang
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          description: Empty until the profile is set up.
          maxLength: 40
        homeLanguage:
          $ref: '#/components/schemas/LangCode'
        audioMode:
          type: boolean
        speechRate:
          type: number
          format: double
          maximum: 2.0
          minimum: 0.5
        voiceId:
          type: string
          description: Empty for the default voice.
          maxLength: 255
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - audioMode
      - createdAt
      - displayName
      - email
      - homeLanguage
      - id
      - speechRate
      - voiceId
    RemovedMember:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - userId
    Room:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lastSequence:
          type: integer
          description: 0 in a room with no messages.
        lastReadSequence:
          type: integer
          description: The caller's read position.
        historyVersion:
          type: integer
          description: 'When it changes, messages were erased: drop the room''s cached
            messages.'
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        joinCode:
          type: string
          nullable: true
          description: Null except for the owner.
        createdAt:
          type: string
          format: date-time
        unreadCount:
          type: integer
          description: Other members' messages after `lastReadSequence`.
        memberCount:
          type: integer
        languageCount:
          type: integer
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
      required:
      - createdAt
      - historyVersion
      - id
      - joinCode
      - languageCount
      - lastMessage
      - lastReadSequence
      - lastSequence
      - memberCount
      - name
      - ownerId
      - unreadCount
    RoomChangedEvent:
      type: object
      description: 'The members, their languages, the owner, the join code or `historyVersion`
        changed: refetch the room.'
      properties:
        type:
          type: string
        roomId:
          type: string
          format: uuid
      required:
      - roomId
      - type
    RoomDeletedEvent:
      type: object
      properties:
        type:
          type: string
        roomId:
          type: string
          format: uuid
      required:
      - roomId
      - type
    RoomMessageEvent:
      type: object
      description: A new message, or a known one whose translation has finished or
        failed. The sender gets it too.
      properties:
        type:
          type: string
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
    RoomPosition:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lastSequence:
          type: integer
          description: 0 in a room with no messages.
        lastReadSequence:
          type: integer
          description: The caller's read position.
        historyVersion:
          type: integer
          description: 'When it changes, messages were erased: drop the room''s cached
            messages.'
      required:
      - historyVersion
      - id
      - lastReadSequence
      - lastSequence
    SameLanguageTurn:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/SameLanguageTurnStatus'
        sourceText:
          type: string
      required:
      - sourceText
      - status
    SameLanguageTurnStatus:
      enum:
      - same_language
      type: string
    ScanLanguageRequest:
      type: object
      properties:
        sourceLang:
          $ref: '#/components/schemas/LangCode'
      required:
      - sourceLang
    ScanStatus:
      enum:
      - recognizing
      - language_uncertain
      - translating
      - completed
      - no_text
      - failed
      type: string
    ScanUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeated id returns the first scan.
        sessionId:
          type: string
          format: uuid
          description: Chosen by the client. Pages can share it.
        sourceLang:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          description: Omit it to detect the language.
        targetLang:
          $ref: '#/components/schemas/LangCode'
        image:
          type: string
          format: binary
          description: JPEG, PNG or WebP, of at most 25 megapixels.
      required:
      - id
      - image
      - sessionId
      - targetLang
    SendEventRequest:
      type: object
      description: Answered by `ack` or `error`. Sending the same `clientId` again
        stores no second message.
      properties:
        type:
          type: string
          minLength: 1
        roomId:
          type: string
          format: uuid
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - clientId
      - roomId
      - text
      - type
    ServerEvent:
      oneOf:
      - $ref: '#/components/schemas/AckEvent'
      - $ref: '#/components/schemas/ErrorEvent'
      - $ref: '#/components/schemas/HeartbeatAckEvent'
      - $ref: '#/components/schemas/RoomMessageEvent'
      - $ref: '#/components/schemas/RoomChangedEvent'
      - $ref: '#/components/schemas/MemberRemovedEvent'
      - $ref: '#/components/schemas/RoomDeletedEvent'
      discriminator:
        propertyName: type
        mapping:
          ack: '#/components/schemas/AckEvent'
          error: '#/components/schemas/ErrorEvent'
          heartbeat_ack: '#/components/schemas/HeartbeatAckEvent'
          message: '#/components/schemas/RoomMessageEvent'
          room_changed: '#/components/schemas/RoomChangedEvent'
          member_removed: '#/components/schemas/MemberRemovedEvent'
          room_deleted: '#/components/schemas/RoomDeletedEvent'
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/SessionType'
          readOnly: true
        title:
          type: string
          maxLength: 60
        langA:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          readOnly: true
        langB:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          readOnly: true
          nullable: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          description: Changes whenever the title or the content does.
        durationMs:
          type: integer
          readOnly: true
        utteranceCount:
          type: integer
          readOnly: true
        pageCount:
          type: integer
          readOnly: true
      required:
      - durationMs
      - endedAt
      - id
      - langA
      - langB
      - pageCount
      - startedAt
      - title
      - type
      - updatedAt
      - utteranceCount
    SessionDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/SessionType'
          readOnly: true
        title:
          type: string
          maxLength: 60
        langA:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          readOnly: true
        langB:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          readOnly: true
          nullable: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          description: Changes whenever the title or the content does.
        durationMs:
          type: integer
          readOnly: true
        utteranceCount:
          type: integer
          readOnly: true
        pageCount:
          type: integer
          readOnly: true
        summary:
          type: string
          readOnly: true
          nullable: true
          description: The overview of a Listen session.
        utterances:
          type: array
          items:
            $ref: '#/components/schemas/Utterance'
          readOnly: true
          description: The turns of a Conversation or Voice session.
        listenChunks:
          type: array
          items:
            $ref: '#/components/schemas/ListenChunk'
          readOnly: true
          description: The transcript of a Listen session, with its gaps.
        summaryChunks:
          type: array
          items:
            $ref: '#/components/schemas/SummaryChunk'
          readOnly: true
        scans:
          type: array
          items:
            $ref: '#/components/schemas/PhotoScan'
          readOnly: true
          description: The pages of a Photo session.
      required:
      - durationMs
      - endedAt
      - id
      - langA
      - langB
      - listenChunks
      - pageCount
      - scans
      - startedAt
      - summary
      - summaryChunks
      - title
      - type
      - updatedAt
      - utteranceCount
      - utterances
    SessionState:
      enum:
      - active
      - saved
      type: string
    SessionType:
      enum:
      - conversation
      - voice
      - listen
      - photo
      type: string
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          default: en
          description: Language of the mail.
      required:
      - email
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
      - email
    SignInResult:
      type: object
      properties:
        token:
          type: string
        profile:
          $ref: '#/components/schemas/Profile'
      required:
      - profile
      - token
    Speaker:
      enum:
      - A
      - B
      - single
      type: string
    SummaryChunk:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        windowStart:
          type: string
          format: date-time
        text:
          type: string
      required:
      - id
      - sessionId
      - text
      - windowStart
    SummaryStatus:
      enum:
      - ready
      - pending
      - failed
      type: string
    Transcription:
      type: object
      properties:
        text:
          type: string
          readOnly: true
      required:
      - text
    TranscriptionRequest:
      type: object
      properties:
        audio:
          type: string
          format: binary
          writeOnly: true
        language:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          writeOnly: true
      required:
      - audio
    TransferOwnershipRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    TranslatedTurn:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/TranslatedTurnStatus'
        utterance:
          $ref: '#/components/schemas/Utterance'
      required:
      - status
      - utterance
    TranslatedTurnStatus:
      enum:
      - translated
      type: string
    TranslationStatus:
      enum:
      - pending
      - translated
      - failed
      type: string
    TurnRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A repeated id returns the first utterance.
        sessionId:
          type: string
          format: uuid
          description: Chosen by the client. First use creates it.
        sessionType:
          $ref: '#/components/schemas/TurnSessionType'
        speaker:
          $ref: '#/components/schemas/Speaker'
        sourceLang:
          allOf:
          - $ref: '#/components/schemas/LangCode'
          description: Omit it to detect the language.
        targetLang:
          $ref: '#/components/schemas/LangCode'
        text:
          type: string
          minLength: 1
          maxLength: 2000
        audio:
          type: string
          format: binary
      required:
      - id
      - sessionId
      - sessionType
      - speaker
      - targetLang
    TurnResult:
      oneOf:
      - $ref: '#/components/schemas/TranslatedTurn'
      - $ref: '#/components/schemas/LanguageUncertainTurn'
      - $ref: '#/components/schemas/SameLanguageTurn'
      discriminator:
        propertyName: status
        mapping:
          translated: '#/components/schemas/TranslatedTurn'
          language_uncertain: '#/components/schemas/LanguageUncertainTurn'
          same_language: '#/components/schemas/SameLanguageTurn'
    TurnSessionType:
      enum:
      - conversation
      - voice
      type: string
    Utterance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        speaker:
          $ref: '#/components/schemas/Speaker'
        sourceText:
          type: string
        sourceLang:
          $ref: '#/components/schemas/LangCode'
        translatedText:
          type: string
        targetLang:
          $ref: '#/components/schemas/LangCode'
        idiomNote:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - idiomNote
      - sessionId
      - sourceLang
      - sourceText
      - speaker
      - targetLang
      - translatedText
    UtteranceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        speaker:
          $ref: '#/components/schemas/Speaker'
        sourceText:
          type: string
          minLength: 1
        sourceLang:
          $ref: '#/components/schemas/LangCode'
        translatedText:
          type: string
          minLength: 1
        targetLang:
          $ref: '#/components/schemas/LangCode'
        idiomNote:
          type: string
          nullable: true
          minLength: 1
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - idiomNote
      - sessionId
      - sourceLang
      - sourceText
      - speaker
      - targetLang
      - translatedText
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: For developers. The app shows its own text for `code`.
      required:
      - code
      - detail
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
