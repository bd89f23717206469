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
components:
  schemas:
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
    ErrorCode:
      type: string
      enum:
      - audio_too_long
      - audio_unreadable
      - email_domain_not_allowed
      - email_not_sent
      - engine_unavailable
      - invalid_code
      - invalid_request
      - no_speech
      - not_authenticated
      - not_found
      - permission_denied
      - rate_limited
      - request_too_large
      - same_language
      - server_error
      - service_unavailable
      - translation_failed
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
