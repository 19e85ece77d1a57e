// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "UpdateUserRequest": {
    "displayName": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "CreateFindRequest": {
    "ingredient": {
      "minLength": 1,
      "maxLength": 80
    },
    "supplierName": {
      "minLength": 0,
      "maxLength": 80
    },
    "notesQuality": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesPrice": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesAvailability": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesSourcing": {
      "minLength": 0,
      "maxLength": 1000
    },
    "placeLabel": {
      "minLength": 0,
      "maxLength": 200
    },
    "media": {
      "maxItems": 6
    }
  },
  "UpdateFindRequest": {
    "ingredient": {
      "minLength": 1,
      "maxLength": 80
    },
    "supplierName": {
      "minLength": 0,
      "maxLength": 80
    },
    "notesQuality": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesPrice": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesAvailability": {
      "minLength": 0,
      "maxLength": 1000
    },
    "notesSourcing": {
      "minLength": 0,
      "maxLength": 1000
    },
    "placeLabel": {
      "minLength": 0,
      "maxLength": 200
    },
    "addedMedia": {
      "maxItems": 6
    },
    "removedMediaIds": {
      "maxItems": 100
    },
    "mediaOrder": {
      "maxItems": 6
    }
  },
  "CreateUploadRequest": {},
  "CreateVisitRequest": {
    "note": {
      "minLength": 0,
      "maxLength": 300
    }
  },
  "UpdateVisitRequest": {
    "note": {
      "minLength": 0,
      "maxLength": 300
    }
  },
  "RecordExploredRequest": {},
  "CreateFleetRequest": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  },
  "JoinFleetRequest": {
    "inviteCode": {
      "minLength": 1,
      "maxLength": 32
    }
  },
  "UpdateFleetRequest": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  },
  "PhotoAnalysisRequest": {
    "imageBase64": {
      "minLength": 1,
      "maxLength": 5000000
    },
    "placeLabel": {
      "minLength": 0,
      "maxLength": 200
    }
  },
  "SubstitutesRequest": {
    "ingredient": {
      "minLength": 1,
      "maxLength": 80
    },
    "context": {
      "minLength": 0,
      "maxLength": 200
    },
    "excludedIngredients": {
      "maxItems": 30
    }
  },
  "UpdateSubstituteResultRequest": {},
  "CreateEmailCodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "CreateEmailSessionRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "minLength": 6,
      "maxLength": 6
    }
  },
  "CreateSocialSessionRequest": {},
  "CreateReportRequest": {
    "message": {
      "minLength": 1,
      "maxLength": 2000
    }
  }
} as const;
