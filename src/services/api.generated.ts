// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
        /** List the newest finds in a bounding box; west > east crosses 180° */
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
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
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
