openapi: 3.1.0
info:
  title: Routebook API
  version: 1.0.0
  description: Sign-in, sync, live stock and files for the Routebook app. See docs/api.md.
paths:
  /auth/login:
    post:
      operationId: login
      description: Exchanges an e-mail address and a password for this device's bearer
        token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request exceeds a size limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not application/json.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too many attempts. Retry-After gives the seconds to wait.
  /auth/logout:
    post:
      operationId: logout
      description: Revokes the token of this device.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: E-mails a set-password link. The answer is the same whether or
        not the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request exceeds a size limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not application/json.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Too many attempts. Retry-After gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the answer depends on is unavailable.
  /catalogue.pdf:
    get:
      operationId: getCataloguePdf
      description: The company's PDF catalogue.
      tags:
      - catalogue.pdf
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: There is no such product or file.
  /health:
    get:
      operationId: checkHealth
      description: Answers 200 while the server can take uploads, which needs PostgreSQL
        only.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the answer depends on is unavailable.
  /photos/{productId}:
    get:
      operationId: getPhoto
      description: A product's photo. Use the product's photoUrl, whose `v` changes
        with the content.
      parameters:
      - in: path
        name: productId
        schema:
          type: string
        required: true
      - in: query
        name: v
        schema:
          type: string
        description: The photo's content hash.
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: There is no such product or file.
  /stock/{productId}:
    get:
      operationId: getStock
      description: Asks the ERP for a product's stock, in units.
      parameters:
      - in: path
        name: productId
        schema:
          type: string
        required: true
      tags:
      - stock
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stock'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: There is no such product or file.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: A service that the answer depends on is unavailable.
  /sync/download:
    get:
      operationId: download
      description: 'One page of the user''s data: everything, or the changes since
        the cursor.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
        description: The cursor of the latest page received.
      - in: query
        name: mode
        schema:
          enum:
          - full
          - diff
          type: string
          minLength: 1
        required: true
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
  /sync/upload:
    post:
      operationId: upload
      description: Stores a seller's records, and answers with one result for each.
        Repeating it is safe.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request is malformed.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The credentials are missing, wrong, revoked or expired.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The user's role does not allow this.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request exceeds a size limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The body is not application/json.
components:
  schemas:
    Allocation:
      type: object
      properties:
        debtId:
          type: string
        invoiceNo:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
      required:
      - debtId
      - invoiceNo
      - amount
    AllocationRequest:
      type: object
      properties:
        debtId:
          type: string
          minLength: 1
          maxLength: 100
        invoiceNo:
          type: string
          default: ''
          maxLength: 2000
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
      required:
      - amount
      - debtId
    Company:
      type: object
      properties:
        name:
          type: string
        currency:
          type: string
      required:
      - name
      - currency
    Customer:
      type: object
      properties:
        id:
          type: string
        code:
          type: string
        name:
          type: string
        town:
          type: string
        postalAddress:
          type: string
        taxId:
          type: string
        phone:
          type: string
        email:
          type: string
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        openHours:
          type: string
        routeId:
          type:
          - string
          - 'null'
        sellerCode:
          type: string
        visitDay:
          type:
          - integer
          - 'null'
          maximum: 32767
          minimum: 0
        frequencyWeeks:
          type:
          - integer
          - 'null'
          maximum: 32767
          minimum: 0
        anchorDate:
          type:
          - string
          - 'null'
          format: date
        visitOrder:
          type:
          - integer
          - 'null'
          maximum: 2147483647
          minimum: -2147483648
        creditLimit:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        lastSaleDate:
          type:
          - string
          - 'null'
          format: date
        legalName:
          type: string
        paymentTerms:
          type: string
        deliveryNotes:
          type: string
        priceListId:
          type:
          - string
          - 'null'
      required:
      - id
      - code
      - name
      - town
      - postalAddress
      - taxId
      - phone
      - email
      - lat
      - lng
      - openHours
      - routeId
      - sellerCode
      - visitDay
      - frequencyWeeks
      - anchorDate
      - visitOrder
      - creditLimit
      - lastSaleDate
      - legalName
      - paymentTerms
      - deliveryNotes
      - priceListId
    Debt:
      type: object
      properties:
        customerId:
          type: string
        id:
          type: string
        invoiceNo:
          type: string
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        paid:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        postedReceiptIds:
          type: array
          items:
            type: string
            title: Posted receipt ids
            maxLength: 2000
        unpostedAllocations:
          type: array
          items:
            $ref: '#/components/schemas/UnpostedAllocation'
      required:
      - customerId
      - id
      - invoiceNo
      - issueDate
      - dueDate
      - amount
      - paid
      - postedReceiptIds
      - unpostedAllocations
    DiscardResolution:
      enum:
      - discarded
      type: string
    DiscountTypeEnum:
      enum:
      - amount
      - pct
      - units
      type: string
    DownloadHeader:
      type: object
      properties:
        isFull:
          type: boolean
        user:
          $ref: '#/components/schemas/User'
        company:
          $ref: '#/components/schemas/Company'
        erpImportedAt:
          type:
          - string
          - 'null'
          format: date-time
        historyFrom:
          type: string
          format: date
        catalogueVersion:
          type:
          - string
          - 'null'
        visibleIds:
          allOf:
          - $ref: '#/components/schemas/VisibleIds'
          description: Omitted when unchanged.
        rowCounts:
          type: object
          additionalProperties:
            type: integer
      required:
      - catalogueVersion
      - company
      - erpImportedAt
      - historyFrom
      - isFull
      - rowCounts
      - user
    DownloadPage:
      type: object
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: The cursor was unusable; a full download begins.
        header:
          allOf:
          - $ref: '#/components/schemas/DownloadHeader'
          description: On the first page only.
        progress:
          $ref: '#/components/schemas/Progress'
        tables:
          $ref: '#/components/schemas/Tables'
        deletions:
          type: object
          additionalProperties:
            type: array
            items:
              type: object
              additionalProperties:
                type: string
          description: The keys of deleted rows, by table.
      required:
      - cursor
      - deletions
      - hasMore
      - progress
      - reset
      - tables
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    Family:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HistoryKind:
      enum:
      - sale
      - storage
      - packaging
      type: string
    Incident:
      type: object
      properties:
        id:
          type: string
        customerId:
          type: string
        customerCode:
          type: string
        customerName:
          type: string
        sellerCode:
          type: string
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/RecordStatus'
        rejectionReason:
          type: string
        orderId:
          type:
          - string
          - 'null'
        productId:
          type: string
        soldQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        deliveredQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        amountDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        promoDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        discountDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        note:
          type: string
        resolution:
          oneOf:
          - $ref: '#/components/schemas/DiscardResolution'
          - $ref: '#/components/schemas/NullEnum'
        isOpen:
          type: boolean
      required:
      - id
      - customerId
      - customerCode
      - customerName
      - sellerCode
      - syncVersion
      - date
      - createdAt
      - status
      - rejectionReason
      - orderId
      - productId
      - soldQty
      - deliveredQty
      - amountDiff
      - promoDiff
      - discountDiff
      - note
      - resolution
      - isOpen
    IncidentRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        customerId:
          type: string
          minLength: 1
          maxLength: 100
        customerCode:
          type: string
          default: ''
          maxLength: 2000
        customerName:
          type: string
          default: ''
          maxLength: 2000
        sellerCode:
          type: string
          default: ''
          maxLength: 100
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        orderId:
          type:
          - string
          - 'null'
          maxLength: 100
        productId:
          type: string
          minLength: 1
          maxLength: 100
        soldQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        deliveredQty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        amountDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          default: '0.00'
        promoDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          default: '0.00'
        discountDiff:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          default: '0.00'
        note:
          type: string
          default: ''
          maxLength: 2000
        resolution:
          oneOf:
          - $ref: '#/components/schemas/DiscardResolution'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - createdAt
      - customerId
      - date
      - deliveredQty
      - id
      - productId
      - soldQty
      - syncVersion
    InvoiceLine:
      type: object
      properties:
        customerId:
          type: string
        id:
          type: string
        invoiceNo:
          type: string
        productId:
          type:
          - string
          - 'null'
        description:
          type: string
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        net:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
      required:
      - customerId
      - id
      - invoiceNo
      - productId
      - description
      - qty
      - price
      - net
      - tax
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
        password:
          type: string
          maxLength: 1000
        deviceName:
          type:
          - string
          - 'null'
          default: ''
          maxLength: 200
      required:
      - email
      - password
    MethodEnum:
      enum:
      - cash
      - card
      - cheque
      - transfer
      type: string
    NullEnum:
      type: 'null'
    Order:
      type: object
      properties:
        id:
          type: string
        customerId:
          type: string
        customerCode:
          type: string
        customerName:
          type: string
        sellerCode:
          type: string
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/RecordStatus'
        rejectionReason:
          type: string
        deliveryDate:
          type: string
          format: date
        comment:
          type: string
        deliveryNote:
          type: string
        totalNet:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        totalTax:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        resolution:
          oneOf:
          - $ref: '#/components/schemas/DiscardResolution'
          - $ref: '#/components/schemas/NullEnum'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        erpNumber:
          type: string
          title: ERP number
        erpTotal:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          title: ERP total
        isInvoiced:
          type: boolean
      required:
      - id
      - customerId
      - customerCode
      - customerName
      - sellerCode
      - syncVersion
      - date
      - createdAt
      - status
      - rejectionReason
      - deliveryDate
      - comment
      - deliveryNote
      - totalNet
      - totalTax
      - resolution
      - lines
      - erpNumber
      - erpTotal
      - isInvoiced
    OrderLine:
      type: object
      properties:
        id:
          type: string
        productId:
          type: string
        productCode:
          type: string
        productName:
          type: string
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/UnitEnum'
        unitsPerPack:
          type: integer
          maximum: 2147483647
          minimum: 1
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        discountType:
          $ref: '#/components/schemas/DiscountTypeEnum'
        discountValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        promo:
          type:
          - string
          - 'null'
        note:
          type: string
      required:
      - id
      - productId
      - productCode
      - productName
      - qty
      - unit
      - unitsPerPack
      - price
      - discountType
      - discountValue
      - taxRate
      - promo
      - note
    OrderLineRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        productId:
          type: string
          minLength: 1
          maxLength: 100
        productCode:
          type: string
          default: ''
          maxLength: 2000
        productName:
          type: string
          default: ''
          maxLength: 2000
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        unit:
          $ref: '#/components/schemas/UnitEnum'
        unitsPerPack:
          type: integer
          maximum: 2147483647
          minimum: 1
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        discountType:
          $ref: '#/components/schemas/DiscountTypeEnum'
        discountValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        promo:
          type:
          - string
          - 'null'
          maxLength: 2000
        note:
          type: string
          default: ''
          maxLength: 2000
      required:
      - discountType
      - discountValue
      - id
      - price
      - productId
      - qty
      - taxRate
      - unit
      - unitsPerPack
    OrderRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        customerId:
          type: string
          minLength: 1
          maxLength: 100
        customerCode:
          type: string
          default: ''
          maxLength: 2000
        customerName:
          type: string
          default: ''
          maxLength: 2000
        sellerCode:
          type: string
          default: ''
          maxLength: 100
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        deliveryDate:
          type: string
          format: date
        comment:
          type: string
          default: ''
          maxLength: 2000
        deliveryNote:
          type: string
          default: ''
          maxLength: 2000
        totalNet:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        totalTax:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        resolution:
          oneOf:
          - $ref: '#/components/schemas/DiscardResolution'
          - $ref: '#/components/schemas/NullEnum'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLineRequest'
      required:
      - createdAt
      - customerId
      - date
      - deliveryDate
      - id
      - lines
      - syncVersion
      - totalNet
      - totalTax
    OutcomeEnum:
      enum:
      - planned
      - noSale
      type: string
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - email
    Payment:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/MethodEnum'
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        reference:
          type: string
      required:
      - method
      - amount
      - reference
    PaymentRequest:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/MethodEnum'
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        reference:
          type: string
          default: ''
          maxLength: 2000
      required:
      - amount
      - method
    PriceList:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    Product:
      type: object
      properties:
        id:
          type: string
        code:
          type: string
        name:
          type: string
        familyId:
          type:
          - string
          - 'null'
        groupId:
          type:
          - string
          - 'null'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
        taxRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,5})?$
        unitsPerPack:
          type: integer
          maximum: 2147483647
          minimum: 0
        packaging:
          type: string
        stock:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        stockAt:
          type:
          - string
          - 'null'
          format: date-time
        promo:
          type:
          - string
          - 'null'
        discountedStock:
          type: boolean
        barcode:
          type: string
        weightKg:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        storageCondition:
          type: string
        isActive:
          type: boolean
        photoUrl:
          type:
          - string
          - 'null'
      required:
      - id
      - code
      - name
      - familyId
      - groupId
      - price
      - taxRate
      - unitsPerPack
      - packaging
      - stock
      - stockAt
      - promo
      - discountedStock
      - barcode
      - weightKg
      - storageCondition
      - isActive
      - photoUrl
    ProductGroup:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    Progress:
      type: object
      properties:
        done:
          type: integer
        total:
          type: integer
      required:
      - done
      - total
    Rate:
      type: object
      properties:
        priceListId:
          type: string
        productId:
          type: string
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,4})?$
      required:
      - priceListId
      - productId
      - price
    Receipt:
      type: object
      properties:
        id:
          type: string
        customerId:
          type: string
        customerCode:
          type: string
        customerName:
          type: string
        sellerCode:
          type: string
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/RecordStatus'
        rejectionReason:
          type: string
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/Allocation'
        resolution:
          oneOf:
          - $ref: '#/components/schemas/ReceiptResolution'
          - $ref: '#/components/schemas/NullEnum'
        resolutionNote:
          type: string
        erpNumber:
          type: string
          title: ERP number
      required:
      - id
      - customerId
      - customerCode
      - customerName
      - sellerCode
      - syncVersion
      - date
      - createdAt
      - status
      - rejectionReason
      - total
      - payments
      - allocations
      - resolution
      - resolutionNote
      - erpNumber
    ReceiptRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        customerId:
          type: string
          minLength: 1
          maxLength: 100
        customerCode:
          type: string
          default: ''
          maxLength: 2000
        customerName:
          type: string
          default: ''
          maxLength: 2000
        sellerCode:
          type: string
          default: ''
          maxLength: 100
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentRequest'
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/AllocationRequest'
        resolution:
          oneOf:
          - $ref: '#/components/schemas/ReceiptResolution'
          - $ref: '#/components/schemas/NullEnum'
        resolutionNote:
          type: string
          default: ''
          maxLength: 2000
      required:
      - allocations
      - createdAt
      - customerId
      - date
      - id
      - payments
      - syncVersion
      - total
    ReceiptResolution:
      enum:
      - voided
      - handedToOffice
      type: string
    RecordKind:
      enum:
      - order
      - receipt
      - remark
      - incident
      - visit
      type: string
    RecordStatus:
      enum:
      - Sent
      - Accepted
      - Rejected
      type: string
    Remark:
      type: object
      properties:
        id:
          type: string
        customerId:
          type: string
        customerCode:
          type: string
        customerName:
          type: string
        sellerCode:
          type: string
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/RecordStatus'
        rejectionReason:
          type: string
        text:
          type: string
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - id
      - customerId
      - customerCode
      - customerName
      - sellerCode
      - syncVersion
      - date
      - createdAt
      - status
      - rejectionReason
      - text
      - updatedAt
      - deleted
    RemarkRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        customerId:
          type: string
          minLength: 1
          maxLength: 100
        customerCode:
          type: string
          default: ''
          maxLength: 2000
        customerName:
          type: string
          default: ''
          maxLength: 2000
        sellerCode:
          type: string
          default: ''
          maxLength: 100
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        text:
          type: string
          default: ''
          maxLength: 2000
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
      required:
      - createdAt
      - customerId
      - date
      - id
      - syncVersion
      - updatedAt
    RoleEnum:
      enum:
      - seller
      - manager
      type: string
    Route:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        sellerCode:
          type: string
      required:
      - id
      - name
      - sellerCode
    SaleHistory:
      type: object
      properties:
        customerId:
          type: string
        id:
          type: string
        productId:
          type: string
        date:
          type: string
          format: date
        kind:
          $ref: '#/components/schemas/HistoryKind'
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        net:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        tax:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        discount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        promoAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
      required:
      - customerId
      - id
      - productId
      - date
      - kind
      - qty
      - net
      - tax
      - discount
      - promoAmount
    Seller:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Stock:
      type: object
      properties:
        productId:
          type: string
        stock:
          type: string
          format: decimal
        stockAt:
          type: string
          format: date-time
        isLive:
          type: boolean
          description: False when the ERP link has only a stored figure.
      required:
      - isLive
      - productId
      - stock
      - stockAt
    Tables:
      type: object
      properties:
        sellers:
          type: array
          items:
            $ref: '#/components/schemas/Seller'
        routes:
          type: array
          items:
            $ref: '#/components/schemas/Route'
        customers:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        debts:
          type: array
          items:
            $ref: '#/components/schemas/Debt'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/Warning'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        receipts:
          type: array
          items:
            $ref: '#/components/schemas/Receipt'
        remarks:
          type: array
          items:
            $ref: '#/components/schemas/Remark'
        incidents:
          type: array
          items:
            $ref: '#/components/schemas/Incident'
        visits:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        families:
          type: array
          items:
            $ref: '#/components/schemas/Family'
        productGroups:
          type: array
          items:
            $ref: '#/components/schemas/ProductGroup'
        priceLists:
          type: array
          items:
            $ref: '#/components/schemas/PriceList'
        products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        rates:
          type: array
          items:
            $ref: '#/components/schemas/Rate'
        invoiceLines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        saleHistory:
          type: array
          items:
            $ref: '#/components/schemas/SaleHistory'
    UnitEnum:
      enum:
      - unit
      - pack
      type: string
    UnpostedAllocation:
      type: object
      properties:
        receiptId:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
      required:
      - amount
      - receiptId
    UploadRequest:
      type: object
      properties:
        orders:
          type: array
          items:
            $ref: '#/components/schemas/OrderRequest'
        receipts:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptRequest'
        remarks:
          type: array
          items:
            $ref: '#/components/schemas/RemarkRequest'
        incidents:
          type: array
          items:
            $ref: '#/components/schemas/IncidentRequest'
        visits:
          type: array
          items:
            $ref: '#/components/schemas/VisitRequest'
    UploadResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UploadResult'
      required:
      - results
    UploadResult:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/RecordKind'
        id:
          type: string
        syncVersion:
          type: integer
        status:
          $ref: '#/components/schemas/UploadStatus'
        rejectionReason:
          type: string
        isStored:
          type: boolean
          description: False when no download will hold this save.
        serverSyncVersion:
          type: integer
          description: With Conflict only.
      required:
      - id
      - isStored
      - kind
      - rejectionReason
      - status
      - syncVersion
    UploadStatus:
      enum:
      - Sent
      - Accepted
      - Rejected
      - Conflict
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          title: E-mail
        name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        sellerCode:
          type: string
        managedSellerCodes:
          type: array
          items:
            type: string
            title: Managed seller codes
            maxLength: 100
      required:
      - id
      - email
      - name
      - role
      - sellerCode
      - managedSellerCodes
    VisibleIds:
      type: object
      properties:
        customers:
          type: array
          items:
            type: string
        routes:
          type: array
          items:
            type: string
        priceLists:
          type: array
          items:
            type: string
      required:
      - customers
      - priceLists
      - routes
    Visit:
      type: object
      properties:
        id:
          type: string
        customerId:
          type: string
        customerCode:
          type: string
        customerName:
          type: string
        sellerCode:
          type: string
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/RecordStatus'
        rejectionReason:
          type: string
        outcome:
          $ref: '#/components/schemas/OutcomeEnum'
        reason:
          type: string
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - id
      - customerId
      - customerCode
      - customerName
      - sellerCode
      - syncVersion
      - date
      - createdAt
      - status
      - rejectionReason
      - outcome
      - reason
      - updatedAt
      - deleted
    VisitRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        customerId:
          type: string
          minLength: 1
          maxLength: 100
        customerCode:
          type: string
          default: ''
          maxLength: 2000
        customerName:
          type: string
          default: ''
          maxLength: 2000
        sellerCode:
          type: string
          default: ''
          maxLength: 100
        syncVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        date:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        outcome:
          $ref: '#/components/schemas/OutcomeEnum'
        reason:
          type: string
          default: ''
          maxLength: 2000
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
          default: false
      required:
      - createdAt
      - customerId
      - date
      - id
      - outcome
      - syncVersion
      - updatedAt
    Warning:
      type: object
      properties:
        customerId:
          type: string
        id:
          type: string
        sellerCode:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        isOpen:
          type: boolean
      required:
      - customerId
      - id
      - sellerCode
      - text
      - createdAt
      - isOpen
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
