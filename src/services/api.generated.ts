// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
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
