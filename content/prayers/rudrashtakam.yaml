category: stotram
deity: shiv
language: sa
title:
  hi: श्री रुद्राष्टकम्
  roman: Shri Rudrashtakam
  en: Rudrashtakam
alternativeTitles: [Namami Shamishan, Shiv Rudrashtak, नमामीशमीशान, रुद्राष्टक]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: सोमवार को, श्रावण मास में और महाशिवरात्रि पर इसका पाठ किया जाता है।
  en: Recited on Mondays, through the month of Shravan and on Maha Shivaratri.
verses:
  - hi: |
      नमामीशमीशान निर्वाणरूपं
      विभुं व्यापकं ब्रह्म वेदस्वरूपम्।
      निजं निर्गुणं निर्विकल्पं निरीहं
      चिदाकाशमाकाशवासं भजेऽहम् ॥१॥
    roman: |
      Namamisham-Ishana nirvana-rupam
      Vibhum vyapakam Brahma Veda-svarupam
      Nijam nirgunam nirvikalpam niriham
      Chidakasham-akasha-vasam bhajeham
    en: >-
      I bow to the Lord, Ishana, whose form is liberation: almighty, all-pervading, Brahman, the
      Veda itself. I worship him who abides in himself, without qualities, distinctions or desire,
      the sky of consciousness, clothed in the sky.
  - hi: |
      निराकारमोङ्कारमूलं तुरीयं
      गिरा ज्ञान गोतीतमीशं गिरीशम्।
      करालं महाकाल कालं कृपालं
      गुणागार संसारपारं नतोऽहम् ॥२॥
    roman: |
      Nirakaram-Omkara-mulam turiyam
      Gira gyana gotitam-isham Girisham
      Karalam Mahakaala kaalam kripalam
      Gunagara samsara-param natoham
    en: >-
      Formless, the root of Om, the fourth and highest state, beyond speech, knowledge and the
      senses, Lord of the mountain; terrible, the death of great Time itself, and yet merciful: I
      bow to the home of all virtues, who is beyond this world.
  - hi: |
      तुषाराद्रि सङ्काश गौरं गभीरं
      मनोभूत कोटि प्रभा श्री शरीरम्।
      स्फुरन्मौलि कल्लोलिनी चारु गङ्गा
      लसद्भालबालेन्दु कण्ठे भुजङ्गा ॥३॥
    roman: |
      Tusharadri sankasha gauram gabhiram
      Manobhuta koti prabha shri shariram
      Sphuran-mauli kallolini charu Ganga
      Lasad-bhala-balendu kanthe bhujanga
    en: >-
      He is profound, and fair as the snowy mountain. His body has the radiance and beauty of ten
      million gods of love. The lovely, rippling Ganga sparkles on his head, the young moon shines
      on his brow, and serpents circle his neck.
  - hi: |
      चलत्कुण्डलं भ्रू सुनेत्रं विशालं
      प्रसन्नाननं नीलकण्ठं दयालम्।
      मृगाधीशचर्माम्बरं मुण्डमालं
      प्रियं शङ्करं सर्वनाथं भजामि ॥४॥
    roman: |
      Chalat-kundalam bhru sunetram vishalam
      Prasannaananam Nilakantham dayalam
      Mrigadhisha-charmambaram munda-malam
      Priyam Shankaram sarva-natham bhajami
    en: >-
      His earrings sway, his brows are fine and his eyes large. Serene of face, blue-throated and
      kind, he wears a lion's skin and a garland of skulls. I worship beloved Shankara, the Lord of
      all.
  - hi: |
      प्रचण्डं प्रकृष्टं प्रगल्भं परेशं
      अखण्डं अजं भानुकोटिप्रकाशम्।
      त्रयः शूल निर्मूलनं शूलपाणिं
      भजेऽहं भवानीपतिं भावगम्यम् ॥५॥
    roman: |
      Prachandam prakrishtam pragalbham paresham
      Akhandam ajam bhanu-koti-prakasham
      Trayah shula nirmulanam shula-panim
      Bhajeham Bhavani-patim bhava-gamyam
    en: >-
      Fierce, exalted and bold, the supreme Lord, undivided, unborn and bright as ten million suns,
      he uproots the three kinds of suffering, trident in hand. I worship the husband of Bhavani,
      who is reached through love.
  - hi: |
      कलातीत कल्याण कल्पान्तकारी
      सदा सज्जनानन्ददाता पुरारी।
      चिदानन्द सन्दोह मोहापहारी
      प्रसीद प्रसीद प्रभो मन्मथारी ॥६॥
    roman: |
      Kalatita kalyana kalpanta-kari
      Sada sajjanaananda-data Purari
      Chidananda sandoha mohapahari
      Prasida prasida prabho Manmathari
    en: >-
      Beyond all parts, goodness itself, you bring each cosmic age to its end. Foe of the three
      cities, you ever give joy to the good. Fullness of consciousness and bliss, remover of
      delusion, be gracious, be gracious, O Lord, foe of Kama.
  - hi: |
      न यावद् उमानाथ पादारविन्दं
      भजन्तीह लोके परे वा नराणाम्।
      न तावत्सुखं शान्ति सन्तापनाशं
      प्रसीद प्रभो सर्वभूताधिवासम् ॥७॥
    roman: |
      Na yavad Umanatha padaravindam
      Bhajantiha loke pare va naranam
      Na tavat-sukham shanti santapa-nasham
      Prasida prabho sarva-bhutadhivasam
    en: >-
      Until people worship your lotus feet, O Lord of Uma, they find no happiness, no peace and no
      end to suffering, in this world or the next. Be gracious, O Lord who dwells in all beings.
  - hi: |
      न जानामि योगं जपं नैव पूजां
      नतोऽहं सदा सर्वदा शम्भु तुभ्यम्।
      जरा जन्म दुःखौघ तातप्यमानं
      प्रभो पाहि आपन्नमामीश शम्भो ॥८॥
    roman: |
      Na janami yogam japam naiva pujam
      Natoham sada sarvada Shambhu tubhyam
      Jara janma duhkhaugha tatapyamanam
      Prabho pahi aapannamamisha Shambho
    en: >-
      I know no yoga, no chanting, no ritual of worship. Always and at all times I bow to you,
      Shambhu. I burn in the flood of sorrows of birth and old age. Protect me in my distress, O
      Master, Lord Shambhu.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      रुद्राष्टकमिदं प्रोक्तं विप्रेण हरतोषये।
      ये पठन्ति नरा भक्त्या तेषां शम्भुः प्रसीदति ॥९॥
    roman: |
      Rudrashtakam-idam proktam viprena Hara-toshaye
      Ye pathanti nara bhaktya tesham Shambhuh prasidati
    en: >-
      These eight verses to Rudra were spoken by the brahmin to please Hara. Shambhu is gracious to
      those who recite them with devotion.
