// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the signed-in user */
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        /** Delete the account with its finds, media, visits, history and sessions */
        delete: operations["deleteCurrentUser"];
        options?: never;
        head?: never;
        /** Change the display name or theme */
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/fleets/{fleetId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the finds that changed after a revision, oldest change first */
        get: operations["listChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fleets/{fleetId}/finds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the most recently changed finds in a bounding box; west > east crosses 180° */
        get: operations["listFinds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log a find; repeating the id returns the stored find */
        post: operations["createFind"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finds/{findId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a find with its media and visits */
        get: operations["getFind"];
        put?: never;
        post?: never;
        /** Delete one’s own find; its content is purged after 30 days */
        delete: operations["deleteFind"];
        options?: never;
        head?: never;
        /** Change the given fields and media of one’s own find */
        patch: operations["updateFind"];
        trace?: never;
    };
    "/media/{mediaId}/upload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get a tus upload target; the same byteSize returns the same resumable upload */
        post: operations["createUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{uploadId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        /** Read the Upload-Offset of an upload (tus 1.0.0) */
        head: operations["getUploadOffset"];
        /** Append bytes at the Upload-Offset header (tus 1.0.0) */
        patch: operations["appendUploadBytes"];
        trace?: never;
    };
    "/media/{mediaId}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check and store an uploaded file; the last outstanding item publishes the find */
        post: operations["completeUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{mediaId}/{variant}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo, its thumbnail or a video, with Range support */
        get: operations["downloadMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finds/{findId}/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm a visit, once per local calendar day; repeating the id succeeds */
        post: operations["createVisit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/{visitId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove one’s own visit */
        delete: operations["deleteVisit"];
        options?: never;
        head?: never;
        /** Change the note or outcome of one’s own visit */
        patch: operations["updateVisit"];
        trace?: never;
    };
    "/finds/{findId}/explored": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record that the user opened a find; the later time wins */
        put: operations["recordExploredEntry"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/explored-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user’s explored entries in the current fleet */
        get: operations["listExploredEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/logbook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the user’s history in the current fleet, newest first */
        get: operations["listLogbookEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fleets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a fleet owned by the signed-in user */
        post: operations["createFleet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fleets/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join the fleet that has an invite code */
        post: operations["joinFleet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fleets/{fleetId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a fleet with its members */
        get: operations["getFleet"];
        put?: never;
        post?: never;
        /** Delete a fleet with all of its finds and media */
        delete: operations["deleteFleet"];
        options?: never;
        head?: never;
        /** Rename a fleet or transfer it to another member */
        patch: operations["updateFleet"];
        trace?: never;
    };
    "/fleets/{fleetId}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the invite code */
        post: operations["replaceInviteCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fleets/{fleetId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member and replace the invite code, or leave with the own user id */
        delete: operations["removeFleetMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search towns by name or address, best first; lat and lng favour nearby towns */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the town at a position, or none if no town is within 50 km */
        get: operations["findNearestPlace"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photo-analyses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggest the fields of a find from a photo */
        post: operations["analysePhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/substitutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's recent and saved results, with the remaining quota */
        get: operations["getSubstituteHistory"];
        put?: never;
        /** Suggest 3 to 5 substitutes for an ingredient */
        post: operations["suggestSubstitutes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/substitutes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Save a result as a private note on a find, or detach it */
        patch: operations["updateSubstituteResult"];
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the configured social sign-in providers */
        get: operations["listIdentityProviders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a sign-in code, which replaces any earlier one */
        post: operations["createEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with an emailed code */
        post: operations["createEmailSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/social-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with an Apple or Google identity token */
        post: operations["createSocialSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out by revoking the Bearer token */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report content, AI output or a problem to the operator */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report whether the server can query its database */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        UpdateUserRequest: {
            displayName?: string;
            /** @enum {string} */
            theme?: "system" | "light" | "dark";
        };
        CreateFindRequest: {
            ingredient: string;
            category: components["schemas"]["Category"];
            supplierName?: string | null;
            notesQuality?: string | null;
            notesPrice?: string | null;
            notesAvailability?: string | null;
            notesSourcing?: string | null;
            priceAmount?: string | null;
            priceCurrency?: string | null;
            priceUnit?: components["schemas"]["PriceUnit"] | null;
            lat: number;
            lng: number;
            placeLabel?: string | null;
            aiAssisted?: boolean;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            fleetId: string;
            /** Format: date-time */
            createdAt?: string;
            media?: components["schemas"]["NewMediaItem"][];
        };
        /** @enum {string} */
        Category: "produce" | "seafood" | "meat" | "dairy" | "bakery" | "spice" | "pantry" | "beverage" | "other";
        /** @enum {string} */
        PriceUnit: "kg" | "g" | "lb" | "litre" | "piece" | "dozen" | "bunch" | "case";
        /** @description The uploaded file’s measured size and duration replace the declared ones. */
        NewMediaItem: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["MediaKind"];
            width: number;
            height: number;
            durationSec?: number | null;
            order?: number;
        };
        /** @enum {string} */
        MediaKind: "photo" | "video";
        UpdateFindRequest: {
            ingredient?: string;
            category?: components["schemas"]["Category"];
            supplierName?: string | null;
            notesQuality?: string | null;
            notesPrice?: string | null;
            notesAvailability?: string | null;
            notesSourcing?: string | null;
            priceAmount?: string | null;
            priceCurrency?: string | null;
            priceUnit?: components["schemas"]["PriceUnit"] | null;
            lat?: number;
            lng?: number;
            placeLabel?: string | null;
            aiAssisted?: boolean;
            addedMedia?: components["schemas"]["NewMediaItem"][];
            removedMediaIds?: string[];
            /** @description Unknown ids are ignored, and unlisted items follow the listed ones. */
            mediaOrder?: string[];
        };
        CreateUploadRequest: {
            byteSize: number;
        };
        CreateVisitRequest: {
            /** Format: uuid */
            id: string;
            /**
             * Format: date-time
             * @description Local time with the phone’s UTC offset.
             */
            visitedAt: string;
            note?: string | null;
            outcome?: components["schemas"]["VisitOutcome"];
        };
        /** @enum {string} */
        VisitOutcome: "found" | "not_found";
        UpdateVisitRequest: {
            note?: string | null;
            outcome?: components["schemas"]["VisitOutcome"];
        };
        RecordExploredRequest: {
            /** Format: date-time */
            lastOpenedAt: string;
        };
        CreateFleetRequest: {
            name: string;
        };
        JoinFleetRequest: {
            /** @description Case, spaces and dashes are ignored. */
            inviteCode: string;
        };
        UpdateFleetRequest: {
            name?: string;
            /** Format: uuid */
            ownerId?: string;
        };
        PhotoAnalysisRequest: {
            /** @description A JPEG, PNG or WebP image with a long edge of 1280 px or less. */
            imageBase64: string;
            placeLabel?: string | null;
            month?: number | null;
        };
        SubstitutesRequest: {
            ingredient: string;
            /** @description The dish. */
            context?: string | null;
            /** @default [] */
            excludedIngredients?: string[];
        };
        UpdateSubstituteResultRequest: {
            findId: string | null;
        };
        CreateEmailCodeRequest: {
            email: string;
        };
        CreateEmailSessionRequest: {
            email: string;
            code: string;
        };
        CreateSocialSessionRequest: {
            provider: components["schemas"]["IdentityProvider"];
            idToken: string;
            /** @description The unhashed nonce. Apple requires it. */
            nonce?: string;
            authorizationCode?: string;
            /** @description Used for a new account only. */
            displayName?: string;
        };
        /** @enum {string} */
        IdentityProvider: "apple" | "google";
        CreateReportRequest: {
            /** @enum {string} */
            topic: "content" | "ai_output" | "problem";
            /**
             * Format: uuid
             * @description A find or substitute result.
             */
            subjectId?: string;
            message: string;
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string | null;
            displayName: string;
            /** @description False until a display name is chosen. */
            isProfileComplete: boolean;
            /** @enum {string} */
            theme: "system" | "light" | "dark";
            /** Format: date-time */
            createdAt: string;
            fleetId: string | null;
        };
        ApiError: {
            /** @enum {string} */
            code: "validation_failed" | "code_incorrect" | "code_expired" | "identity_token_invalid" | "unauthenticated" | "not_author" | "not_owner" | "not_found" | "fleet_not_found" | "invite_code_not_found" | "already_in_fleet" | "owner_must_transfer" | "id_conflict" | "already_confirmed_today" | "upload_incomplete" | "find_deleted" | "payload_too_large" | "file_too_large" | "file_type_unsupported" | "file_unreadable" | "video_too_long" | "too_many_media_items" | "photo_unreadable" | "rate_limited" | "code_attempts_exhausted" | "daily_limit_reached" | "internal_error" | "ai_not_configured" | "provider_not_configured" | "ai_failed" | "mail_failed" | "service_unavailable";
            message: string;
            fieldErrors?: {
                [key: string]: string;
            };
            /**
             * Format: date-time
             * @description When an exceeded limit resets.
             */
            retryAt?: string;
        };
        ChangePage: {
            finds: components["schemas"]["Find"][];
            deletedFindIds: string[];
            /** @description The sinceRevision of the next request. */
            revision: number;
            hasMore: boolean;
        };
        Find: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            fleetId: string;
            /** Format: uuid */
            authorId: string;
            ingredient: string;
            category: components["schemas"]["Category"];
            supplierName: string | null;
            notesQuality: string | null;
            notesPrice: string | null;
            notesAvailability: string | null;
            notesSourcing: string | null;
            priceAmount: string | null;
            priceCurrency: string | null;
            priceUnit: components["schemas"]["PriceUnit"] | null;
            lat: number;
            lng: number;
            placeLabel: string | null;
            aiAssisted: boolean;
            /** @enum {string} */
            status: "pending_upload" | "published";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            revision: number;
            media: components["schemas"]["MediaItem"][];
            /** @description Newest first. */
            visits: components["schemas"]["Visit"][];
        };
        MediaItem: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["MediaKind"];
            width: number;
            height: number;
            durationSec: number | null;
            order: number;
            /** @enum {string} */
            uploadState: "local" | "uploading" | "uploaded";
        };
        Visit: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            findId: string;
            /** Format: uuid */
            userId: string;
            /** Format: date-time */
            visitedAt: string;
            /**
             * Format: date
             * @description The visitor’s local calendar date.
             */
            visitDate: string;
            note: string | null;
            outcome: components["schemas"]["VisitOutcome"];
        };
        FindList: {
            finds: components["schemas"]["Find"][];
            hasMore: boolean;
        };
        UploadTarget: {
            /** @description Relative to the API’s base address. */
            uploadUrl: string;
        };
        ExploredEntryList: {
            entries: components["schemas"]["ExploredEntry"][];
            /** Format: date-time */
            syncedAt: string;
        };
        ExploredEntry: {
            /** Format: uuid */
            findId: string;
            /** Format: date-time */
            lastOpenedAt: string;
        };
        LogbookPage: {
            entries: components["schemas"]["LogbookEntry"][];
            nextCursor: string | null;
        };
        LogbookEntry: {
            find: components["schemas"]["Find"];
            /**
             * Format: date-time
             * @description When the find was last opened, logged or visited.
             */
            occurredAt: string;
            visit: components["schemas"]["Visit"] | null;
        };
        Fleet: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Null except for the owner. */
            inviteCode: string | null;
            /** @description The owner, then by join time. */
            members: components["schemas"]["FleetMember"][];
            /** @description Former members who still have finds or visits in the fleet. */
            formerMembers: {
                /** Format: uuid */
                userId: string;
                displayName: string;
            }[];
        };
        FleetMember: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            /** @enum {string} */
            role: "owner" | "member";
            /** Format: date-time */
            joinedAt: string;
            /** @description Published finds in this fleet. */
            findCount: number;
        };
        PlaceList: {
            places: components["schemas"]["Place"][];
        };
        Place: {
            label: string;
            lat: number;
            lng: number;
            countryCode: string;
        };
        PhotoAnalysis: {
            ingredient: string;
            category: components["schemas"]["Category"];
            notes: string;
            alternatives: string[];
            priceAmount: string | null;
            priceCurrency: string | null;
            priceUnit: components["schemas"]["PriceUnit"] | null;
            supplierName: string | null;
            model: string;
        };
        SubstituteResult: {
            /** Format: uuid */
            id: string;
            ingredient: string;
            context: string | null;
            excludedIngredients: string[];
            suggestions: components["schemas"]["SubstituteSuggestion"][];
            model: string;
            findId: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        SubstituteSuggestion: {
            name: string;
            reasoning: string;
            ratio: string;
        };
        SubstituteHistory: {
            /** @description Newest first. */
            results: components["schemas"]["SubstituteResult"][];
            quota: {
                remainingCount: number;
                /** Format: date-time */
                resetsAt: string;
            };
            isConfigured: boolean;
        };
        SignInResult: {
            token: string;
            user: components["schemas"]["User"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUserRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listChanges: {
        parameters: {
            query?: {
                sinceRevision?: number;
            };
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listFinds: {
        parameters: {
            query?: {
                west?: number;
                south?: number;
                east?: number;
                north?: number;
            };
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FindList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createFind: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateFindRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getFind: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                findId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteFind: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                findId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateFind: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                findId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateFindRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateUploadRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadTarget"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getUploadOffset: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                uploadId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The Upload-Offset and Upload-Length headers */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    appendUploadBytes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                uploadId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/offset+octet-stream": unknown;
            };
        };
        responses: {
            /** @description The new Upload-Offset header */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    completeUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    downloadMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                mediaId: string;
                variant: "thumbnail" | "full" | "full.mp4";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "video/mp4": unknown;
                };
            };
            /** @description The requested range */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                    "video/mp4": unknown;
                };
            };
            /** @description The range starts beyond the end of the file */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                findId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVisitRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                visitId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                visitId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVisitRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Find"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    recordExploredEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                findId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordExploredRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listExploredEntries: {
        parameters: {
            query?: {
                /** @description An earlier response’s syncedAt. */
                updatedSince?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExploredEntryList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listLogbookEntries: {
        parameters: {
            query: {
                entryType: "explored" | "finds" | "visits";
                search?: string;
                category?: components["schemas"]["Category"];
                /** @description The previous page’s nextCursor. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LogbookPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createFleet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateFleetRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fleet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    joinFleet: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinFleetRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fleet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getFleet: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fleet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteFleet: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateFleet: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateFleetRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fleet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    replaceInviteCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fleetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fleet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    removeFleetMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fleetId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                lat?: number;
                lng?: number;
                query: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    findNearestPlace: {
        parameters: {
            query?: {
                lat?: number;
                lng?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    analysePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoAnalysisRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoAnalysis"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getSubstituteHistory: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubstituteHistory"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    suggestSubstitutes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubstitutesRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubstituteResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    updateSubstituteResult: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSubstituteResultRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubstituteResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    listIdentityProviders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        providers: components["schemas"]["IdentityProvider"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createEmailCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateEmailCodeRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createEmailSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateEmailSessionRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createSocialSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSocialSessionRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiError"];
                };
            };
        };
    };
}
