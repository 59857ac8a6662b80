category: stotram
deity: durga
language: sa
title:
  hi: महिषासुरमर्दिनी स्तोत्रम्
  roman: Mahishasura Mardini Stotram
  en: Mahishasura Mardini Stotram
alternativeTitles: [Aigiri Nandini, Ayi Giri Nandini, अयि गिरिनन्दिनि, ऐगिरि नंदिनी]
occasion:
  hi: नवरात्रि और दुर्गा पूजा में, विशेषकर अष्टमी और विजयादशमी को, इसका पाठ किया जाता है।
  en: Recited during Navaratri and Durga Puja, especially on Ashtami and Vijayadashami.
verses:
  - hi: |
      अयि गिरिनन्दिनि नन्दितमेदिनि
      विश्वविनोदिनि नन्दिनुते
      गिरिवरविन्ध्य शिरोऽधिनिवासिनि
      विष्णुविलासिनि जिष्णुनुते।
      भगवति हे शितिकण्ठकुटुम्बिनि
      भूरिकुटुम्बिनि भूरिकृते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१॥
    roman: |
      Ayi giri-nandini nandita-medini
      Vishva-vinodini Nandi-nute
      Giri-vara-Vindhya shirodhi-nivasini
      Vishnu-vilasini Jishnu-nute
      Bhagavati he Shitikantha-kutumbini
      Bhuri-kutumbini bhuri-krite
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      O daughter of the mountain, who gladden the earth and delight the universe, praised by Nandi;
      you dwell on the summit of the great Vindhya, the joy of Vishnu, praised by Indra. O Goddess,
      wife of the blue-throated Lord, your family is vast and your works are many. Victory, victory
      to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      सुरवरवर्षिणि दुर्धरधर्षिणि
      दुर्मुखमर्षिणि हर्षरते
      त्रिभुवनपोषिणि शङ्करतोषिणि
      किल्बिषमोषिणि घोषरते।
      दनुजनिरोषिणि दितिसुतरोषिणि
      दुर्मदशोषिणि सिन्धुसुते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥२॥
    roman: |
      Sura-vara-varshini Durdhara-dharshini
      Durmukha-marshini harsha-rate
      Tribhuvana-poshini Shankara-toshini
      Kilbisha-moshini ghosha-rate
      Danuja-niroshini Diti-suta-roshini
      Durmada-shoshini sindhu-sute
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You shower boons on the gods, overpower Durdhara, subdue Durmukha and abide in joy. You
      nourish the three worlds, please Shankara, take away sin and delight in the roar of battle.
      You quell the sons of Danu, rage at the sons of Diti and dry up evil pride, O daughter of the
      ocean. Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the
      lovely braided hair!
  - hi: |
      अयि जगदम्ब मदम्ब कदम्ब-
      वनप्रियवासिनि हासरते
      शिखरिशिरोमणि तुङ्गहिमालय-
      शृङ्गनिजालय मध्यगते।
      मधुमधुरे मधुकैटभगञ्जिनि
      कैटभभञ्जिनि रासरते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥३॥
    roman: |
      Ayi Jagadamba mad-amba kadamba
      Vana-priya-vasini hasa-rate
      Shikhari-shiromani tunga-Himalaya
      Shringa-nijalaya madhya-gate
      Madhu-madhure Madhu-Kaitabha-ganjini
      Kaitabha-bhanjini rasa-rate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      O Mother of the world, my own Mother, you love to dwell in the kadamba grove and delight in
      laughter. Your home is amid the peaks of the high Himalaya, crest jewel of mountains. Sweet as
      honey, you humbled Madhu and Kaitabha, broke Kaitabha's power, and delight in the dance.
      Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the lovely
      braided hair!
  - hi: |
      अयि शतखण्ड विखण्डितरुण्ड-
      वितुण्डितशुण्ड गजाधिपते
      रिपुगजगण्ड विदारणचण्ड-
      पराक्रमशुण्ड मृगाधिपते।
      निजभुजदण्ड निपातितखण्ड-
      विपातितमुण्ड भटाधिपते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥४॥
    roman: |
      Ayi shata-khanda vikhandita-runda
      Vitundita-shunda gajadhipate
      Ripu-gaja-ganda vidarana-chanda
      Parakrama-shunda mrigadhipate
      Nija-bhuja-danda nipatita-khanda
      Vipatita-munda bhatadhipate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You severed the trunks of the great war elephants and cut their bodies into a hundred pieces.
      Your lion, fierce in valour, tears open the temples of the enemy's elephants. With your own
      strong arms you struck down the captains of their army and felled their heads. Victory,
      victory to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      अयि रणदुर्मद शत्रुवधोदित-
      दुर्धरनिर्जर शक्तिभृते
      चतुरविचार धुरीणमहाशिव-
      दूतकृत प्रमथाधिपते।
      दुरितदुरीह दुराशयदुर्मति-
      दानवदूत कृतान्तमते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥५॥
    roman: |
      Ayi rana-durmada shatru-vadhodita
      Durdhara-nirjara shakti-bhrite
      Chatura-vichara dhurina-maha-Shiva
      Duta-krita pramathadhipate
      Durita-duriha durashaya-durmati
      Danava-duta kritanta-mate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You bear the irresistible, unageing power that rose to slay enemies drunk with battle. You
      made great Shiva, lord of the Pramathas and foremost in wise counsel, your messenger. You
      brought to nothing the designs of the demons' envoy, wicked in deed, desire, purpose and
      thought. Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the
      lovely braided hair!
  - hi: |
      अयि शरणागत वैरिवधूवर-
      वीरवराभय दायकरे
      त्रिभुवनमस्तक शूलविरोधि-
      शिरोऽधिकृतामल शूलकरे।
      दुमिदुमितामर दुन्दुभिनाद-
      महोमुखरीकृत तिग्मकरे
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥६॥
    roman: |
      Ayi sharanagata vairi-vadhu-vara
      Vira-varabhaya daya-kare
      Tribhuvana-mastaka shula-virodhi
      Shirodhi-kritamala shula-kare
      Dumi-dumitamara dundubhi-nada
      Maho-mukhari-krita tigma-kare
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      When the wives of your enemies seek refuge, your hand grants safety to their warrior husbands.
      You hold your spotless trident over the heads of the foes who torment the three worlds. The
      gods' drums, sounding dumi, dumi in your honour, make the very sun resound. Victory, victory
      to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      अयि निजहुङ्कृति मात्रनिराकृत-
      धूम्रविलोचन धूम्रशते
      समरविशोषित शोणितबीज-
      समुद्भवशोणित बीजलते।
      शिव शिव शुम्भ निशुम्भमहाहव-
      तर्पितभूत पिशाचरते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥७॥
    roman: |
      Ayi nija-hunkriti matra-nirakrita
      Dhumravilochana dhumra-shate
      Samara-vishoshita Shonitabija
      Samudbhava-shonita bija-late
      Shiva Shiva Shumbha Nishumbha-mahahava
      Tarpita-bhuta pishacha-rate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      With your roar alone you turned Dhumralochana into a hundred wisps of smoke. In battle you
      withered Raktabija and the spreading vine of demons that sprang from his blood. Shiva, Shiva!
      In the great war with Shumbha and Nishumbha you were pleased to sate the ghosts and spirits.
      Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the lovely
      braided hair!
  - hi: |
      धनुरनुसङ्ग रणक्षणसङ्ग-
      परिस्फुरदङ्ग नटत्कटके
      कनकपिशङ्ग पृषत्कनिषङ्ग-
      रसद्भटशृङ्ग हतावटुके।
      कृतचतुरङ्ग बलक्षितिरङ्ग-
      घटद्बहुरङ्ग रटद्बटुके
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥८॥
    roman: |
      Dhanur-anusanga rana-kshana-sanga
      Parisphurad-anga natat-katake
      Kanaka-pishanga prishatka-nishanga
      Rasad-bhata-shringa hatavatuke
      Krita-chaturanga bala-kshiti-ranga
      Ghatad-bahu-ranga ratad-batuke
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      Bracelets dance on your flashing arms as you draw the bow in the hour of battle. With golden
      arrows from your quiver you strike the necks of the roaring champions. You make the field of
      the fourfold army a stage of many colours, loud with the cries of your young attendants.
      Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the lovely
      braided hair!
  - hi: |
      सुरललना ततथेयि तथेयि
      कृताभिनयोदर नृत्यरते
      कृत कुकुथः कुकुथो गडदादिक-
      ताल कुतूहल गानरते।
      धुधुकुट धुक्कुट धिन्धिमित ध्वनि-
      धीर मृदङ्ग निनादरते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥९॥
    roman: |
      Sura-lalana tatatheyi tatheyi
      Kritabhinayodara nritya-rate
      Krita kukuthah kukutho gadadadika
      Tala kutuhala gana-rate
      Dhudhukuta dhukkuta dhindhimita dhvani
      Dhira mridanga ninada-rate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You delight in the expressive dance of the heavenly maidens, stepping tatatheyi, tatheyi. You
      delight in their eager song, set to the beats kukutha, kukutha, gadada. You delight in the
      deep voice of the drum as it sounds dhudhukuta, dhukkuta, dhindhimi. Victory, victory to you,
      slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      जय जय जप्य जये जयशब्द-
      परस्तुति तत्पर विश्वनुते
      झणझणझिञ्झिमि झिङ्कृतनूपुर-
      सिञ्जितमोहित भूतपते।
      नटितनटार्ध नटीनटनायक-
      नाटितनाट्य सुगानरते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१०॥
    roman: |
      Jaya jaya japya jaye jaya-shabda
      Para-stuti tatpara vishva-nute
      Jhana-jhana-jhinjhimi jhinkrita-nupura
      Sinjita-mohita bhuta-pate
      Natita-natardha nati-nata-nayaka
      Natita-natya sugana-rate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      The whole world, intent on your praise, hails you with prayers and cries of "Victory,
      victory!" Your anklets, ringing jhana, jhana, jhinjhimi, enchant the Lord of beings. You dance
      as one half of the Lord of dancers, and delight in his drama and its sweet song. Victory,
      victory to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      अयि सुमनः सुमनः सुमनः
      सुमनः सुमनोहर कान्तियुते
      श्रितरजनी रजनी रजनी
      रजनी रजनीकर वक्त्रवृते।
      सुनयनविभ्रमर भ्रमर-
      भ्रमर भ्रमर भ्रमराधिपते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥११॥
    roman: |
      Ayi sumanah sumanah sumanah
      Sumanah sumanohara kanti-yute
      Shrita-rajani rajani rajani
      Rajani rajanikara vaktra-vrite
      Sunayana-vibhramara bhramara
      Bhramara bhramara bhramaradhipate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      Your flower-like radiance captivates the good hearts of the gods and the wise. For those who
      seek you in their night, your face is the moon that lights it. Your lovely eyes dart like
      circling bees, O queen of the bees. Victory, victory to you, slayer of Mahishasura, daughter
      of the mountain with the lovely braided hair!
  - hi: |
      सहितमहाहव मल्लमतल्लिक-
      मल्लितरल्लक मल्लरते
      विरचितवल्लिक पल्लिकमल्लिक-
      झिल्लिकभिल्लिक वर्गवृते।
      सितकृतफुल्ल समुल्लसितारुण-
      तल्लजपल्लव सल्ललिते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१२॥
    roman: |
      Sahita-mahahava malla-matallika
      Mallita-rallaka malla-rate
      Virachita-vallika pallika-mallika
      Jhillika-Bhillika varga-vrite
      Sita-krita-phulla samullasitaruna
      Tallaja-pallava sallalite
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You delight in the contest when the finest wrestlers meet in the great battle. Bhil women
      surround you in their bowers of creepers and jasmine, where the crickets sing. You are as
      graceful as the finest young shoot, glowing red among open white blossoms. Victory, victory to
      you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      अविरलगण्ड गलन्मदमेदुर-
      मत्तमतङ्गज राजपते
      त्रिभुवनभूषण भूतकलानिधि-
      रूपपयोनिधि राजसुते।
      अयि सुदतीजन लालसमानस-
      मोहनमन्मथ राजसुते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१३॥
    roman: |
      Avirala-ganda galan-mada-medura
      Matta-matangaja raja-pate
      Tribhuvana-bhushana bhuta-kalanidhi
      Rupa-payonidhi raja-sute
      Ayi sudati-jana lalasa-manasa
      Mohana-Manmatha raja-sute
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      You are mistress of the royal elephant whose temples stream without ceasing in his rapture.
      Daughter of the ocean king, your beauty is that of the moon, ornament of the three worlds. O
      princess, you are enchanting as the god of love, who charms the longing hearts of fair women.
      Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the lovely
      braided hair!
  - hi: |
      कमलदलामल कोमलकान्ति-
      कलाकलितामल भाललते
      सकलविलास कलानिलयक्रम-
      केलिचलत्कल हंसकुले।
      अलिकुलसङ्कुल कुवलयमण्डल-
      मौलिमिलद्बकुलालिकुले
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१४॥
    roman: |
      Kamala-dalamala komala-kanti
      Kala-kalitamala bhala-late
      Sakala-vilasa kala-nilaya-krama
      Keli-chalat-kala hamsa-kule
      Ali-kula-sankula kuvalaya-mandala
      Mauli-milad-bakulali-kule
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      Your clear brow, adorned with the crescent, has the pure, soft lustre of a lotus petal. Your
      steps are the home of every grace, and flocks of swans follow them in play. In your hair,
      water lilies thronged with bees meet bakula blossoms and their own swarms. Victory, victory to
      you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      करमुरलीरव वीजितकूजित-
      लज्जितकोकिल मञ्जुमते
      मिलितपुलिन्द मनोहरगुञ्जित-
      रञ्जितशैल निकुञ्जगते।
      निजगुणभूत महाशबरीगण-
      सद्गुणसम्भृत केलितले
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१५॥
    roman: |
      Kara-murali-rava vijita-kujita
      Lajjita-kokila manju-mate
      Milita-Pulinda manohara-gunjita
      Ranjita-shaila nikunja-gate
      Nija-guna-bhuta maha-Shabari-gana
      Sadguna-sambhrita keli-tale
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      O gentle-hearted one, the notes of the flute in your hand put the cuckoo's song to shame. You
      walk in bright mountain groves that hum with the lovely singing of the Pulinda people. The
      place where you play is filled with the virtues of the noble Shabari women, who share your
      nature. Victory, victory to you, slayer of Mahishasura, daughter of the mountain with the
      lovely braided hair!
  - hi: |
      कटितटपीत दुकूलविचित्र-
      मयूखतिरस्कृत चन्द्ररुचे
      प्रणतसुरासुर मौलिमणिस्फुरद्-
      अंशुलसन्नख चन्द्ररुचे।
      जितकनकाचल मौलिपदोर्जित-
      निर्भरकुञ्जर कुम्भकुचे
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१६॥
    roman: |
      Kati-tata-pita dukula-vichitra
      Mayukha-tiraskrita chandra-ruche
      Pranata-surasura mauli-mani-sphurad
      Amshu-lasan-nakha chandra-ruche
      Jita-kanakachala mauli-padorjita
      Nirbhara-kunjara kumbha-kuche
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      The wondrous rays of the yellow silk at your waist outshine the moon. Your toenails gleam like
      moons in the light from the crown jewels of the gods and demons who bow to you. Your breasts,
      full as the brow of a mighty elephant, surpass the peaks of the golden mountain. Victory,
      victory to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      विजितसहस्र करैकसहस्र-
      करैकसहस्र करैकनुते
      कृतसुरतारक सङ्गरतारक-
      सङ्गरतारक सूनुसुते।
      सुरथसमाधि समानसमाधि-
      समाधिसमाधि सुजातरते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१७॥
    roman: |
      Vijita-sahasra karaika-sahasra
      Karaika-sahasra karaika-nute
      Krita-sura-taraka sangara-taraka
      Sangara-taraka sunu-sute
      Suratha-Samadhi samana-samadhi
      Samadhi-samadhi sujata-rate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      With a thousand arms you conquered foes of a thousand arms, and the thousand-rayed sun sings
      your praise. You bore the son who saved the gods and carried them through the war with Taraka.
      You delight in deep meditation like that of King Suratha and the merchant Samadhi. Victory,
      victory to you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      पदकमलं करुणानिलये
      वरिवस्यति योऽनुदिनं स शिवे
      अयि कमले कमलानिलये
      कमलानिलयः स कथं न भवेत्।
      तव पदमेव परम्पदमित्यनु-
      शीलयतो मम किं न शिवे
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१८॥
    roman: |
      Pada-kamalam karuna-nilaye
      Varivasyati yonudinam sa Shive
      Ayi Kamale kamala-nilaye
      Kamala-nilayah sa katham na bhavet
      Tava padam-eva param-padam-ityanu
      Shilayato mama kim na Shive
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      O auspicious one, home of compassion, O Kamala who dwell in the lotus: how could one who
      serves your lotus feet each day fail to become the home of good fortune? And if I hold your
      feet alone to be the highest goal, what will I lack, O auspicious one? Victory, victory to
      you, slayer of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      कनकलसत्कल सिन्धुजलैरनु-
      सिञ्चिनुते गुण रङ्गभुवं
      भजति स किं न शचीकुचकुम्भ-
      तटीपरिरम्भ सुखानुभवम्।
      तव चरणं शरणं करवाणि
      नतामरवाणि निवासि शिवं
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥१९॥
    roman: |
      Kanaka-lasat-kala sindhu-jalair-anu
      Sinchinute guna ranga-bhuvam
      Bhajati sa kim na Shachi-kucha-kumbha
      Tati-parirambha sukhanubhavam
      Tava charanam sharanam karavani
      Natamara-vani nivasi shivam
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      Will not one who sprinkles the court where your virtues play with river water, gleaming like
      gold, know the bliss of Indra in Shachi's embrace? I take refuge at your feet, where blessing
      dwells, O you to whom the gods and the goddess of speech bow. Victory, victory to you, slayer
      of Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      तव विमलेन्दुकुलं वदनेन्दुमलं
      सकलं ननु कूलयते
      किमु पुरुहूत पुरीन्दुमुखी-
      सुमुखीभिरसौ विमुखीक्रियते।
      मम तु मतं शिवनामधने
      भवती कृपया किमुत क्रियते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥२०॥
    roman: |
      Tava vimalendu-kulam vadanendum-alam
      Sakalam nanu kulayate
      Kimu Puruhuta purindu-mukhi
      Sumukhibhir-asau vimukhi-kriyate
      Mama tu matam Shiva-nama-dhane
      Bhavati kripaya kimuta kriyate
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      Would one who dwells wholly on your face, bright as a host of spotless moons, ever be turned
      away by the moon-faced beauties of Indra's city? But this is my belief, O you whose treasure
      is Shiva's name: what is there that your grace cannot do? Victory, victory to you, slayer of
      Mahishasura, daughter of the mountain with the lovely braided hair!
  - hi: |
      अयि मयि दीनदयालुतया
      कृपयैव त्वया भवितव्यमुमे
      अयि जगतो जननी कृपयासि
      यथासि तथानुमितासि रते।
      यदुचितमत्र भवत्युररी-
      कुरुतादुरुतापमपाकुरुते
      जय जय हे महिषासुरमर्दिनि
      रम्यकपर्दिनि शैलसुते ॥२१॥
    roman: |
      Ayi mayi dina-dayalutaya
      Kripayaiva tvaya bhavitavyam-Ume
      Ayi jagato janani kripayasi
      Yathasi tathanumitasi rate
      Yad-uchitam-atra bhavatyurari
      Kurutad-uru-tapam-apakurute
      Jaya jaya he Mahishasura-mardini
      Ramya-kapardini shaila-sute
    en: >-
      O Uma, you who are kind to the lowly, be merciful to me. Out of compassion you are the Mother
      of the world, and as you are, so I know you to be. Do whatever you think right for me, for it
      is you who take away great suffering. Victory, victory to you, slayer of Mahishasura, daughter
      of the mountain with the lovely braided hair!
