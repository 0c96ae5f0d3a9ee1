// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.

export interface paths {
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchanges an e-mail address and a password for this device's bearer token. */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Revokes the token of this device. */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description E-mails a set-password link. The answer is the same whether or not the account exists. */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalogue.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The company's PDF catalogue. */
        get: operations["getCataloguePdf"];
        put?: never;
        post?: never;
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
        /** @description Answers 200 while the server can take uploads, which needs PostgreSQL only. */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A product's photo. Use the product's photoUrl, whose `v` changes with the content. */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stock/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Asks the ERP for a product's stock, in units. */
        get: operations["getStock"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/download": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description One page of the user's data: everything, or the changes since the cursor. */
        get: operations["download"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/upload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Stores a seller's records, and answers with one result for each. Repeating it is safe. */
        post: operations["upload"];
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
        Allocation: {
            debtId: string;
            invoiceNo: string;
            /** Format: decimal */
            amount: string;
        };
        AllocationRequest: {
            debtId: string;
            /** @default  */
            invoiceNo?: string;
            /** Format: decimal */
            amount: string;
        };
        Company: {
            name: string;
            currency: string;
        };
        Customer: {
            id: string;
            code: string;
            name: string;
            town: string;
            postalAddress: string;
            taxId: string;
            phone: string;
            email: string;
            /** Format: double */
            lat: number | null;
            /** Format: double */
            lng: number | null;
            openHours: string;
            routeId: string | null;
            sellerCode: string;
            visitDay: number | null;
            frequencyWeeks: number | null;
            /** Format: date */
            anchorDate: string | null;
            visitOrder: number | null;
            /** Format: decimal */
            creditLimit: string | null;
            /** Format: date */
            lastSaleDate: string | null;
            legalName: string;
            paymentTerms: string;
            deliveryNotes: string;
            priceListId: string | null;
        };
        Debt: {
            customerId: string;
            id: string;
            invoiceNo: string;
            /** Format: date */
            issueDate: string;
            /** Format: date */
            dueDate: string;
            /** Format: decimal */
            amount: string;
            /** Format: decimal */
            paid: string;
            postedReceiptIds: string[];
            unpostedAllocations: components["schemas"]["UnpostedAllocation"][];
        };
        /** @enum {string} */
        DiscardResolution: "discarded";
        /** @enum {string} */
        DiscountTypeEnum: "amount" | "pct" | "units";
        DownloadHeader: {
            isFull: boolean;
            user: components["schemas"]["User"];
            company: components["schemas"]["Company"];
            /** Format: date-time */
            erpImportedAt: string | null;
            /** Format: date */
            historyFrom: string;
            catalogueVersion: string | null;
            /** @description Omitted when unchanged. */
            visibleIds?: components["schemas"]["VisibleIds"];
            rowCounts: {
                [key: string]: number;
            };
        };
        DownloadPage: {
            cursor: string;
            hasMore: boolean;
            /** @description The cursor was unusable; a full download begins. */
            reset: boolean;
            /** @description On the first page only. */
            header?: components["schemas"]["DownloadHeader"];
            progress: components["schemas"]["Progress"];
            tables: components["schemas"]["Tables"];
            /** @description The keys of deleted rows, by table. */
            deletions: {
                [key: string]: {
                    [key: string]: string;
                }[];
            };
        };
        Error: {
            code: string;
            message: string;
        };
        Family: {
            id: string;
            name: string;
        };
        Health: {
            status: string;
        };
        /** @enum {string} */
        HistoryKind: "sale" | "storage" | "packaging";
        Incident: {
            id: string;
            customerId: string;
            customerCode: string;
            customerName: string;
            sellerCode: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            status: components["schemas"]["RecordStatus"];
            rejectionReason: string;
            orderId: string | null;
            productId: string;
            /** Format: decimal */
            soldQty: string;
            /** Format: decimal */
            deliveredQty: string;
            /** Format: decimal */
            amountDiff: string;
            /** Format: decimal */
            promoDiff: string;
            /** Format: decimal */
            discountDiff: string;
            note: string;
            resolution: components["schemas"]["DiscardResolution"] | components["schemas"]["NullEnum"];
            isOpen: boolean;
        };
        IncidentRequest: {
            id: string;
            customerId: string;
            /** @default  */
            customerCode?: string;
            /** @default  */
            customerName?: string;
            /** @default  */
            sellerCode?: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            orderId?: string | null;
            productId: string;
            /** Format: decimal */
            soldQty: string;
            /** Format: decimal */
            deliveredQty: string;
            /**
             * Format: decimal
             * @default 0.00
             */
            amountDiff?: string;
            /**
             * Format: decimal
             * @default 0.00
             */
            promoDiff?: string;
            /**
             * Format: decimal
             * @default 0.00
             */
            discountDiff?: string;
            /** @default  */
            note?: string;
            resolution?: components["schemas"]["DiscardResolution"] | components["schemas"]["NullEnum"];
        };
        InvoiceLine: {
            customerId: string;
            id: string;
            invoiceNo: string;
            productId: string | null;
            description: string;
            /** Format: decimal */
            qty: string;
            /** Format: decimal */
            price: string;
            /** Format: decimal */
            net: string | null;
            /** Format: decimal */
            tax: string;
        };
        LoginRequest: {
            email: string;
            password: string;
            /** @default  */
            deviceName?: string | null;
        };
        /** @enum {string} */
        MethodEnum: "cash" | "card" | "cheque" | "transfer";
        NullEnum: null;
        Order: {
            id: string;
            customerId: string;
            customerCode: string;
            customerName: string;
            sellerCode: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            status: components["schemas"]["RecordStatus"];
            rejectionReason: string;
            /** Format: date */
            deliveryDate: string;
            comment: string;
            deliveryNote: string;
            /** Format: decimal */
            totalNet: string;
            /** Format: decimal */
            totalTax: string;
            resolution: components["schemas"]["DiscardResolution"] | components["schemas"]["NullEnum"];
            lines: components["schemas"]["OrderLine"][];
            /** ERP number */
            erpNumber: string;
            /**
             * ERP total
             * Format: decimal
             */
            erpTotal: string | null;
            isInvoiced: boolean;
        };
        OrderLine: {
            id: string;
            productId: string;
            productCode: string;
            productName: string;
            /** Format: decimal */
            qty: string;
            unit: components["schemas"]["UnitEnum"];
            unitsPerPack: number;
            /** Format: decimal */
            price: string;
            discountType: components["schemas"]["DiscountTypeEnum"];
            /** Format: decimal */
            discountValue: string;
            /** Format: decimal */
            taxRate: string;
            promo: string | null;
            note: string;
        };
        OrderLineRequest: {
            id: string;
            productId: string;
            /** @default  */
            productCode?: string;
            /** @default  */
            productName?: string;
            /** Format: decimal */
            qty: string;
            unit: components["schemas"]["UnitEnum"];
            unitsPerPack: number;
            /** Format: decimal */
            price: string;
            discountType: components["schemas"]["DiscountTypeEnum"];
            /** Format: decimal */
            discountValue: string;
            /** Format: decimal */
            taxRate: string;
            promo?: string | null;
            /** @default  */
            note?: string;
        };
        OrderRequest: {
            id: string;
            customerId: string;
            /** @default  */
            customerCode?: string;
            /** @default  */
            customerName?: string;
            /** @default  */
            sellerCode?: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            deliveryDate: string;
            /** @default  */
            comment?: string;
            /** @default  */
            deliveryNote?: string;
            /** Format: decimal */
            totalNet: string;
            /** Format: decimal */
            totalTax: string;
            resolution?: components["schemas"]["DiscardResolution"] | components["schemas"]["NullEnum"];
            lines: components["schemas"]["OrderLineRequest"][];
        };
        /** @enum {string} */
        OutcomeEnum: "planned" | "noSale";
        PasswordResetRequest: {
            email: string;
        };
        Payment: {
            method: components["schemas"]["MethodEnum"];
            /** Format: decimal */
            amount: string;
            reference: string;
        };
        PaymentRequest: {
            method: components["schemas"]["MethodEnum"];
            /** Format: decimal */
            amount: string;
            /** @default  */
            reference?: string;
        };
        PriceList: {
            id: string;
            name: string;
        };
        Product: {
            id: string;
            code: string;
            name: string;
            familyId: string | null;
            groupId: string | null;
            /** Format: decimal */
            price: string;
            /** Format: decimal */
            taxRate: string;
            unitsPerPack: number;
            packaging: string;
            /** Format: decimal */
            stock: string | null;
            /** Format: date-time */
            stockAt: string | null;
            promo: string | null;
            discountedStock: boolean;
            barcode: string;
            /** Format: decimal */
            weightKg: string | null;
            storageCondition: string;
            isActive: boolean;
            photoUrl: string | null;
        };
        ProductGroup: {
            id: string;
            name: string;
        };
        Progress: {
            done: number;
            total: number;
        };
        Rate: {
            priceListId: string;
            productId: string;
            /** Format: decimal */
            price: string;
        };
        Receipt: {
            id: string;
            customerId: string;
            customerCode: string;
            customerName: string;
            sellerCode: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            status: components["schemas"]["RecordStatus"];
            rejectionReason: string;
            /** Format: decimal */
            total: string;
            payments: components["schemas"]["Payment"][];
            allocations: components["schemas"]["Allocation"][];
            resolution: components["schemas"]["ReceiptResolution"] | components["schemas"]["NullEnum"];
            resolutionNote: string;
            /** ERP number */
            erpNumber: string;
        };
        ReceiptRequest: {
            id: string;
            customerId: string;
            /** @default  */
            customerCode?: string;
            /** @default  */
            customerName?: string;
            /** @default  */
            sellerCode?: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: decimal */
            total: string;
            payments: components["schemas"]["PaymentRequest"][];
            allocations: components["schemas"]["AllocationRequest"][];
            resolution?: components["schemas"]["ReceiptResolution"] | components["schemas"]["NullEnum"];
            /** @default  */
            resolutionNote?: string;
        };
        /** @enum {string} */
        ReceiptResolution: "voided" | "handedToOffice";
        /** @enum {string} */
        RecordKind: "order" | "receipt" | "remark" | "incident" | "visit";
        /** @enum {string} */
        RecordStatus: "Sent" | "Accepted" | "Rejected";
        Remark: {
            id: string;
            customerId: string;
            customerCode: string;
            customerName: string;
            sellerCode: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            status: components["schemas"]["RecordStatus"];
            rejectionReason: string;
            text: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
        };
        RemarkRequest: {
            id: string;
            customerId: string;
            /** @default  */
            customerCode?: string;
            /** @default  */
            customerName?: string;
            /** @default  */
            sellerCode?: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            /** @default  */
            text?: string;
            /** Format: date-time */
            updatedAt: string;
            /** @default false */
            deleted?: boolean;
        };
        /** @enum {string} */
        RoleEnum: "seller" | "manager";
        Route: {
            id: string;
            name: string;
            sellerCode: string;
        };
        SaleHistory: {
            customerId: string;
            id: string;
            productId: string;
            /** Format: date */
            date: string;
            kind: components["schemas"]["HistoryKind"];
            /** Format: decimal */
            qty: string;
            /** Format: decimal */
            net: string;
            /** Format: decimal */
            tax: string;
            /** Format: decimal */
            discount: string;
            /** Format: decimal */
            promoAmount: string;
        };
        Seller: {
            code: string;
            name: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        Stock: {
            productId: string;
            /** Format: decimal */
            stock: string;
            /** Format: date-time */
            stockAt: string;
            /** @description False when the ERP link has only a stored figure. */
            isLive: boolean;
        };
        Tables: {
            sellers?: components["schemas"]["Seller"][];
            routes?: components["schemas"]["Route"][];
            customers?: components["schemas"]["Customer"][];
            debts?: components["schemas"]["Debt"][];
            warnings?: components["schemas"]["Warning"][];
            orders?: components["schemas"]["Order"][];
            receipts?: components["schemas"]["Receipt"][];
            remarks?: components["schemas"]["Remark"][];
            incidents?: components["schemas"]["Incident"][];
            visits?: components["schemas"]["Visit"][];
            families?: components["schemas"]["Family"][];
            productGroups?: components["schemas"]["ProductGroup"][];
            priceLists?: components["schemas"]["PriceList"][];
            products?: components["schemas"]["Product"][];
            rates?: components["schemas"]["Rate"][];
            invoiceLines?: components["schemas"]["InvoiceLine"][];
            saleHistory?: components["schemas"]["SaleHistory"][];
        };
        /** @enum {string} */
        UnitEnum: "unit" | "pack";
        UnpostedAllocation: {
            receiptId: string;
            /** Format: decimal */
            amount: string;
        };
        UploadRequest: {
            orders?: components["schemas"]["OrderRequest"][];
            receipts?: components["schemas"]["ReceiptRequest"][];
            remarks?: components["schemas"]["RemarkRequest"][];
            incidents?: components["schemas"]["IncidentRequest"][];
            visits?: components["schemas"]["VisitRequest"][];
        };
        UploadResponse: {
            results: components["schemas"]["UploadResult"][];
        };
        UploadResult: {
            kind: components["schemas"]["RecordKind"];
            id: string;
            syncVersion: number;
            status: components["schemas"]["UploadStatus"];
            rejectionReason: string;
            /** @description False when no download will hold this save. */
            isStored: boolean;
            /** @description With Conflict only. */
            serverSyncVersion?: number;
        };
        /** @enum {string} */
        UploadStatus: "Sent" | "Accepted" | "Rejected" | "Conflict";
        User: {
            /** Format: uuid */
            id: string;
            /**
             * E-mail
             * Format: email
             */
            email: string;
            name: string;
            role: components["schemas"]["RoleEnum"];
            sellerCode: string;
            managedSellerCodes: string[];
        };
        VisibleIds: {
            customers: string[];
            routes: string[];
            priceLists: string[];
        };
        Visit: {
            id: string;
            customerId: string;
            customerCode: string;
            customerName: string;
            sellerCode: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            status: components["schemas"]["RecordStatus"];
            rejectionReason: string;
            outcome: components["schemas"]["OutcomeEnum"];
            reason: string;
            /** Format: date-time */
            updatedAt: string;
            deleted: boolean;
        };
        VisitRequest: {
            id: string;
            customerId: string;
            /** @default  */
            customerCode?: string;
            /** @default  */
            customerName?: string;
            /** @default  */
            sellerCode?: string;
            syncVersion: number;
            /** Format: date */
            date: string;
            /** Format: date-time */
            createdAt: string;
            outcome: components["schemas"]["OutcomeEnum"];
            /** @default  */
            reason?: string;
            /** Format: date-time */
            updatedAt: string;
            /** @default false */
            deleted?: boolean;
        };
        Warning: {
            customerId: string;
            id: string;
            sellerCode: string;
            text: string;
            /** Format: date-time */
            createdAt: string;
            isOpen: boolean;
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
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description The request is malformed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request exceeds a size limit. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The body is not application/json. */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description Too many attempts. Retry-After gives the seconds to wait. */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description No response body */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is malformed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request exceeds a size limit. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The body is not application/json. */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description Too many attempts. Retry-After gives the seconds to wait. */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description A service that the answer depends on is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCataloguePdf: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description No response body */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description There is no such product or file. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description A service that the answer depends on is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                /** @description The photo's content hash. */
                v?: string;
            };
            header?: never;
            path: {
                productId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": string;
                };
            };
            /** @description No response body */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description There is no such product or file. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getStock: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                productId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stock"];
                };
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description There is no such product or file. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description A service that the answer depends on is unavailable. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    download: {
        parameters: {
            query: {
                /** @description The cursor of the latest page received. */
                cursor?: string;
                mode: "full" | "diff";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DownloadPage"];
                };
            };
            /** @description The request is malformed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadResponse"];
                };
            };
            /** @description The request is malformed. */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The credentials are missing, wrong, revoked or expired. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The user's role does not allow this. */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The request exceeds a size limit. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
            /** @description The body is not application/json. */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
